import type { ReactNode } from 'react';
import { IconLine } from '@/components/IconLine';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Fields } from '@/schemas/records';

export function ClientFacts({ client }: { client: Partial<Fields<'clients'>> }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { phone, email, birthDate, notes } = client;
  return (
    <>
      {phone && <IconLine icon="call-outline" text={phone} />}
      {email && <IconLine icon="mail-outline" text={email} />}
      {birthDate && <IconLine icon="gift-outline" text={t('card.born', { day: format.birthDate(birthDate) })} />}
      {!!notes && <IconLine icon="document-text-outline" text={notes} />}
    </>
  );
}
