import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useDraftOffers } from '@/feature/card/useDraftOffers';

export function DraftBanner(): ReactNode {
  const [draft] = useDraftOffers();
  return (
    draft && (
      <Banner icon="create-outline" tint="blue" title={draft.title} hint={draft.clientName} onPress={draft.open} />
    )
  );
}
