import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { LongJob } from '@/hooks/useLongJob';

/** Starts a long write, and gives way to its progress. */
export function JobButton({ label, job: { start, share, error } }: { label: string; job: LongJob }): ReactNode {
  const { t } = useTranslation();
  if (share !== undefined)
    return <ProgressBar share={share} label={t('import.saving', { percent: Math.round(share * 100) })} />;
  return (
    <>
      {error && <Notice text={t('faults.write')} />}
      <Button label={label} onPress={start} />
    </>
  );
}
