import type { ComponentType, ReactNode } from 'react';
import { IconLine } from '@/components/IconLine';
import { AllergyTestFacts, CautionFacts } from '@/feature/allergy/components/AllergyFacts';
import { ClientFacts } from '@/feature/card/components/ClientFacts';
import { AdviceText } from '@/feature/care/AdviceText';
import { LonePhoto } from '@/feature/photos/components/LonePhoto';
import { ProfileFacts } from '@/feature/profile/ProfileFacts';
import { StrandTestFacts } from '@/feature/strandTests/StrandTestFacts';
import { VisitFacts } from '@/feature/visits/components/VisitFacts';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Content } from '@/schemas/api/sync';
import { isReadable, type CardTable, type Fields } from '@/schemas/records';
import { day } from '@/schemas/values';
import type { NamedRecord } from '@/services/namedRecords';

type Kind = CardTable | 'clients' | 'profile' | 'photos';

const BODIES: { [T in Kind]: ComponentType<{ id: string; fields: Fields<T> }> } = {
  profile: ({ fields }) => <ProfileFacts profile={fields} />,
  clients: ({ fields }) => (
    <>
      <IconLine icon="person-outline" text={fields.name} />
      <ClientFacts client={fields} />
    </>
  ),
  visits: ({ fields }) => <VisitFacts visit={fields} />,
  strandTests: ({ fields }) => <StrandTestFacts test={fields} />,
  planSteps: ({ fields }) => (
    <IconLine icon={fields.done ? 'checkmark-circle' : 'ellipse-outline'} text={fields.text} />
  ),
  careAdvice: ({ fields }) => <AdviceText advice={fields} />,
  allergyTests: AllergyTestFacts,
  cautions: CautionFacts,
  photos: LonePhoto,
};

export const kindOf = (table: string): Kind | 'unknown' => (Object.hasOwn(BODIES, table) ? (table as Kind) : 'unknown');

export function RecordDate({ fields }: { fields: Content }): ReactNode {
  const format = useFormat();
  const date = day.safeParse(fields.date ?? fields.targetDate).data;
  return date && <IconLine icon="calendar-outline" text={format.day(date)} />;
}

/** All that a record of any kind says, to be read and not edited. */
export function RecordBody({ table, id, fields }: NamedRecord): ReactNode {
  const t = useWords();
  const kind = kindOf(table);
  if (kind === 'unknown' || !isReadable(table, fields)) {
    return <IconLine icon="alert-circle-outline" tone="muted" text={t('setAside.reasons.unreadable')} />;
  }
  const Body = BODIES[kind] as ComponentType<{ id: string; fields: Content }>;
  return (
    <>
      {kind !== 'allergyTests' && kind !== 'cautions' && <RecordDate fields={fields} />}
      <Body id={id} fields={fields} />
    </>
  );
}
