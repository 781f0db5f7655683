import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconLine } from '@/components/IconLine';
import { useOverviewQuery } from '@/feature/card/useOverview';
import { allergyNotices } from '@/helpers/allergyNotices';
import { asTimePasses } from '@/hooks/asTimePasses';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';
import { useCautionText } from './AllergyFacts';

type Line = ComponentProps<typeof IconLine>;

/** What a colorist should know before mixing for a client, the gravest first. It informs, and blocks nothing. */
export function AllergyNotices({ clientId }: { clientId: string }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const cautionText = useCautionText();
  const { book } = useServices();
  const months = usePreferences((state) => state.allergyTestMonths);
  const { data: facts } = useOverviewQuery(clientId);
  const [now, setNow] = useState(book.now);
  useEffect(() => asTimePasses(() => setNow(book.now())), [book]);
  if (!facts) return null;

  const { reactions, unread, allergies, mentions, chemicalHistory, isUnder16, standing } = allergyNotices(
    facts,
    now,
    months
  );
  const alerts = [
    ...reactions.map(({ product, date }) => t('allergy.reactionTo', { product, day: format.day(date) })),
    ...allergies.map(({ text }) => t('allergy.allergyIs', { text })),
  ];
  const lines = mentions.map((text): Line => ({
    icon: 'warning-outline',
    tone: 'amber',
    text: t('clients.found.notes', { text }),
  }));
  if (isUnder16) lines.push({ icon: 'alert-circle-outline', tone: 'amber', text: t('allergy.under16') });
  for (const { product, date } of unread) {
    lines.push({
      icon: 'hourglass-outline',
      tone: 'amber',
      text: t('allergy.awaitsResult', { product, day: format.day(date) }),
    });
  }
  if (standing.state !== 'reaction' && standing.state !== 'pending') {
    const day = standing.state === 'missing' ? '' : format.day(standing.test.date);
    const when = standing.state === 'tooRecent' ? format.moment(standing.readyAt.toISOString()) : day;
    const tone = standing.state === 'noReaction' ? 'ink' : 'amber';
    lines.push({ icon: 'medkit-outline', tone, text: t(`allergy.standing.${standing.state}`, { when }) });
  }
  if (chemicalHistory.length > 0)
    lines.push({ icon: 'flask-outline', text: chemicalHistory.map(cautionText).join('\n') });

  return (
    <View className="shrink grow gap-2">
      {alerts.length > 0 && (
        <View className="gap-2 rounded-2xl bg-danger-tint p-3">
          {alerts.map((text, index) => (
            <IconLine key={index} icon="warning" tone="danger" text={text} />
          ))}
        </View>
      )}
      {lines.map((line, index) => (
        <IconLine key={index} {...line} />
      ))}
    </View>
  );
}
