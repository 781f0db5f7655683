import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/LinkRow';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

/** Leads to the earlier versions of the whole book or, if it has any, of one client's card. */
export function VersionsLink({ clientId }: { clientId?: string }): ReactNode {
  const t = useWords();
  const { versions } = useServices();
  const { data: count } = useBookQuery([['earlierVersions'], 'count', clientId], () => versions.count(clientId));
  if (clientId && !count) return null;
  return (
    <LinkRow
      icon="git-branch-outline"
      title={t('versions.title')}
      count={count}
      onPress={() => router.navigate({ pathname: '/sync/versions', params: { clientId } })}
    />
  );
}
