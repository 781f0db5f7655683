import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ButtonRow, EditButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { useOverview } from '../useOverview';
import { useReach } from '../useReach';
import { ClientFacts } from './ClientFacts';

export function ClientDetails(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const reach = useReach();
  const { client, nextVisit } = useOverview();
  const { id, phone, email } = client;
  const tinted = { kind: 'tinted', compact: true, className: 'grow' } as const;

  const edit = <EditButton label={t('card.editDetails')} onPress={() => router.navigate(`/clients/${id}/edit`)} />;
  return (
    <Section title={t('card.details')} aside={edit}>
      {nextVisit && (
        <IconLine icon="calendar-outline" tone="accent" text={t('card.upcoming', { day: format.day(nextVisit) })} />
      )}
      <ClientFacts client={client} />
      {phone || email ? (
        <ButtonRow>
          {phone && (
            <Button {...tinted} icon="call-outline" label={t('card.call')} onPress={() => reach('tel', phone)} />
          )}
          {phone && (
            <Button
              {...tinted}
              icon="chatbubble-outline"
              label={t('card.message')}
              onPress={() => reach('sms', phone)}
            />
          )}
          {email && (
            <Button {...tinted} icon="mail-outline" label={t('card.email')} onPress={() => reach('mailto', email)} />
          )}
        </ButtonRow>
      ) : (
        <Text variant="small" tone="muted">
          {t('card.noContact')}
        </Text>
      )}
    </Section>
  );
}
