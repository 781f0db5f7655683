import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { useOverviewQuery } from '@/feature/card/useOverview';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { StrandTest, Visit } from '@/schemas/records';

/** Over a new visit: what it is a copy of, and what the colorist meant to do next time. */
export function NextTimeNotes({ clientId, source }: { clientId: string; source?: Visit | StrandTest }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const current = useOverviewQuery(clientId).data?.nextTimeNotes;
  // Saving this visit changes them, a moment before its editor closes.
  const latest = useState(current)[0] ?? current ?? [];
  const notes = new Set([...(source && 'nextTime' in source ? [source.nextTime] : []), ...latest]);
  if (!source && notes.size === 0) return null;
  return (
    <Card className="gap-2 px-4 py-3">
      {source && (
        <IconLine
          icon={'zones' in source ? 'flask-outline' : 'repeat'}
          tone="muted"
          text={t('visit.copiedFrom', { day: format.day(source.date) })}
        />
      )}
      {[...notes].map((note) => (
        <IconLine key={note} icon="bulb-outline" tone="accent" text={t('visit.nextTimeIs', { note })} />
      ))}
    </Card>
  );
}
