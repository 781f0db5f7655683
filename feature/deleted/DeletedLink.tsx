import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/LinkRow';
import { WORK_TABLES } from '@/constants/book';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

/** Shows on a card that has lost records lately, perhaps on another device. */
export function DeletedLink({ clientId }: { clientId: string }): ReactNode {
  const t = useWords();
  const { deleted } = useServices();
  const { data } = useBookQuery([WORK_TABLES, 'anyDeleted', clientId], () =>
    deleted.page({ offset: 0, limit: 1 }, clientId)
  );
  if (!data?.length) return null;
  return (
    <LinkRow
      icon="trash-outline"
      title={t('deleted.title')}
      onPress={() => router.navigate({ pathname: '/deleted', params: { clientId } })}
    />
  );
}
