import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { OpenedList } from '@/services/import.service';
import type { IncomingFile } from '@/services/ports/device';
import type { OpenedBackup } from '@/services/restore.service';
import { BackupPreview } from './components/BackupPreview';
import { FileCard } from './components/FileCard';
import { LastImportCard } from './components/LastImportCard';
import { ListPreview } from './components/ListPreview';

/** A backup opens whichever button it was picked with. */
const BACKUP_NAME = /\.json$|^tintkeep-backup/i;

export function ImportScreen(): ReactNode {
  const t = useWords();
  const { imports, restore } = useServices();
  const [opened, setOpened] = useState<{ list?: OpenedList; backup?: OpenedBackup }>();
  const close = (): void => setOpened(undefined);
  useEffect(() => () => void restore.close(), [restore]);
  const openList = async (file: IncomingFile): Promise<void> =>
    setOpened({ list: await imports.open(file).finally(file.discard) });
  const openBackup = async (file: IncomingFile, onProgress: (share: number) => void): Promise<void> =>
    setOpened({ backup: await restore.open(file, onProgress) });

  return (
    <Screen
      header={
        <BackBar title={t('import.title')}>
          {opened && <Button kind="plain" compact label={t('common.close')} onPress={close} />}
        </BackBar>
      }>
      <CardColumn key={Number(!opened)}>
        {opened?.list && <ListPreview list={opened.list} onDone={close} />}
        {opened?.backup && <BackupPreview backup={opened.backup} />}
        {!opened && (
          <>
            <LastImportCard />
            <FileCard
              icon="grid-outline"
              tint="blue"
              title={t('import.clients')}
              hint={t('import.clientsHint')}
              button={t('import.chooseFile')}
              open={(file, onProgress) => (BACKUP_NAME.test(file.name) ? openBackup(file, onProgress) : openList(file))}
            />
            <FileCard
              icon="archive-outline"
              title={t('restore.title')}
              hint={t('restore.hint')}
              button={t('restore.chooseFile')}
              open={openBackup}
            />
          </>
        )}
      </CardColumn>
    </Screen>
  );
}
