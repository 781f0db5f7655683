import { type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { Notice } from '@/components/Notice';
import { MessageCard } from '@/components/states/Message';
import { Text } from '@/components/Text';
import { useLongJob } from '@/hooks/useLongJob';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { ExportFormat } from '@/services/export.service';
import { BackupTooLargeError } from '@/services/export/photoBackup';
import { usePhotoBackupLimits } from './usePhotoBackupLimits';

const FORMATS = [
  { format: 'backup', icon: 'images-outline', tint: 'violet' },
  { format: 'json', icon: 'archive-outline', tint: 'accent' },
  { format: 'csv', icon: 'grid-outline', tint: 'blue' },
] as const;

export function ExportScreen(): ReactNode {
  const t = useWords();
  const { exports } = useServices();
  const photoLimits = usePhotoBackupLimits();
  const run = useLongJob((onProgress, format: ExportFormat) => exports.share(format, onProgress));
  const percent = Math.round((run.share ?? 0) * 100);

  const failure =
    run.error instanceof BackupTooLargeError ? t('export.tooManyPhotos', photoLimits) : t('export.failed');

  return (
    <Screen header={<BackBar title={t('export.title')} />}>
      <CardColumn>
        {FORMATS.map(({ format, ...look }) => {
          const isThis = run.input === format;
          const isRunning = isThis && run.isRunning;
          return (
            <MessageCard key={format} {...look} title={t(`export.${format}.title`)} hint={t(`export.${format}.hint`)}>
              {format === 'json' && (
                <Text variant="label" tone="muted" className="text-center">
                  {t('export.withoutPhotos')}
                </Text>
              )}
              {isThis && run.error && <Notice text={failure} />}
              <Button
                icon="share-outline"
                label={isRunning ? t('export.progress', { percent }) : t(`export.${format}.button`)}
                busy={isRunning}
                disabled={run.isRunning && !isThis}
                onPress={() => run.start(format)}
              />
            </MessageCard>
          );
        })}
      </CardColumn>
    </Screen>
  );
}
