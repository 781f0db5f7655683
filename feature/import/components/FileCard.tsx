import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { MessageCard, type MessageProps } from '@/components/states/Message';
import { BACKUP_RECORD_BYTES, IMPORT_LIMITS } from '@/constants/import';
import { MEGABYTE } from '@/constants/limits';
import { usePhotoBackupLimits } from '@/feature/export/usePhotoBackupLimits';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { useLongJob } from '@/hooks/useLongJob';
import { useWords } from '@/hooks/useWords';
import { ImportError } from '@/services/import/importError';
import type { IncomingFile } from '@/services/ports/device';
import { RestoreError } from '@/services/restore/restoreError';

interface Props extends MessageProps {
  button: string;
  /** It is left to discard the file. */
  open(file: IncomingFile, onProgress: (share: number) => void): Promise<void>;
}

/** Has the colorist pick a file, and says why if it cannot be read. */
export function FileCard({ button, open, ...message }: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const photoLimits = usePhotoBackupLimits();
  const { pickFile } = useAdapters();
  const { start, share, error } = useLongJob(async (onProgress) => {
    const file = await pickFile();
    if (file) await open(file, onProgress);
  });

  function describe(failure: Error): string {
    if (failure instanceof RestoreError && failure.code === 'tooManyPhotos')
      return t('restore.errors.tooManyPhotos', photoLimits);
    if (failure instanceof RestoreError)
      return t(`restore.errors.${failure.code}`, { megabytes: BACKUP_RECORD_BYTES / MEGABYTE });
    if (!(failure instanceof ImportError)) return t('import.fileFailed');
    const { fileBytes, unpackedBytes, rows, columns } = IMPORT_LIMITS;
    return t(`import.errors.${failure.code}`, {
      megabytes: fileBytes / MEGABYTE,
      unpacked: unpackedBytes / MEGABYTE,
      rows: format.number(rows),
      columns,
      row: failure.row,
    });
  }

  return (
    <MessageCard {...message}>
      {error && <Notice text={describe(error)} />}
      <Button
        icon="folder-open-outline"
        label={share ? t('export.progress', { percent: Math.round(share * 100) }) : button}
        busy={share !== undefined}
        onPress={start}
      />
    </MessageCard>
  );
}
