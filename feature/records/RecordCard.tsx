import type { PropsWithChildren, ReactNode } from 'react';
import { Section } from '@/components/Card';
import { useWords } from '@/hooks/useWords';
import type { NamedRecord } from '@/services/namedRecords';
import { kindOf } from './RecordBody';

/** The frame of a record that is shown away from its card: whose it is, and of what kind. */
export function RecordCard({ record, children }: PropsWithChildren<{ record: NamedRecord }>): ReactNode {
  const t = useWords();
  const kind = t(`records.${kindOf(record.table)}.name`);
  return (
    <Section title={record.clientName ?? kind} aside={record.clientName && kind}>
      {children}
    </Section>
  );
}
