import { toast } from '@/components/overlay/overlays';
import { contactUrl, type Channel } from '@/helpers/contactUrl';
import { useAdapters } from '@/hooks/useAdapters';
import { useWords } from '@/hooks/useWords';

/** Opens the phone's own app for a call, a message or an email. */
export function useReach(): (channel: Channel, address: string) => void {
  const t = useWords();
  const { links } = useAdapters();
  return (channel, address) => {
    links.open(contactUrl(channel, address)).catch(() => toast(t('card.noApp')));
  };
}
