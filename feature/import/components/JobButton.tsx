import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { LongJob } from '@/hooks/useLongJob';
import { useWords } from '@/hooks/useWords';

/** Starts a long write, and gives way to its progress. */
export function JobButton({ label, job: { start, share, error } }: { label: string; job: LongJob }): ReactNode {
  const t = useWords();
  if (share !== undefined)
    return <ProgressBar share={share} label={t('import.saving', { percent: Math.round(share * 100) })} />;
  return (
    <>
      {error && <Notice text={t('faults.write')} />}
      <Button label={label} onPress={start} />
    </>
  );
}
