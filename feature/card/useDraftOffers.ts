import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { openEditor } from './routes';

interface DraftOffer {
  id: string;
  clientId: string;
  title: string;
  clientName: string;
  open(): void;
}

/** What was left unfinished when the app last ended, the newest first. */
export function useDraftOffers(): DraftOffer[] {
  const t = useWords();
  const { data } = useBookQuery([['drafts', 'clients'], 'drafts'], useServices().drafts.list);
  return (data ?? []).map(({ id, table, clientId, recordId, from, clientName = '' }) => ({
    id,
    clientId,
    clientName,
    title: t(table === 'visits' ? 'drafts.visits' : 'drafts.strandTests'),
    open: () => openEditor(table, { clientId, id: recordId }, from),
  }));
}
