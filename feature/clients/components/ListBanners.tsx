import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useDraftOffers } from '@/feature/card/useDraftOffers';
import { BackupReminder } from '@/feature/export/BackupReminder';
import { ExportReminder } from '@/feature/pro/ExportReminder';
import { SyncBanners } from '@/feature/sync/components/SyncBanners';

/** What waits for the colorist. It scrolls with the list, so that it can never crowd the clients out. */
export function ListBanners(): ReactNode {
  const [draft] = useDraftOffers();
  return (
    <>
      {draft && (
        <Banner icon="create-outline" tint="blue" title={draft.title} hint={draft.clientName} onPress={draft.open} />
      )}
      <SyncBanners />
      <ExportReminder />
      <BackupReminder />
    </>
  );
}
