import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Removal } from '@/components/form/FormScreen';
import type { DraftStore } from '@/components/form/useDraft';
import { Found } from '@/components/states/Found';
import type { Edit } from '@/db/writer';
import { useOfferUndo } from '@/feature/deleted/useOfferUndo';
import { useSnapshot } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { CardTable, Fields, Stored, StrandTest, Visit } from '@/schemas/records';

export interface EditorProps<T extends CardTable> {
  /** As it was when the editor opened. There is none while a record is being created. */
  record?: Stored<T>;
  editOf(fields: Partial<Fields<T>>): Edit<T> & { fields: { clientId: string } };
  isEdit: boolean;
  title: string;
  subtitle: string;
  removal?: Removal;
  draft?: DraftStore;
  clientId: string;
  /** What a new record starts as a copy of. */
  source?: Visit | StrandTest;
}

interface Props<T extends CardTable> {
  table: T;
  Editor: ComponentType<EditorProps<T>>;
  keepsDraft?: boolean;
}

/** Opens the editor of the record that the route names, or of a new one for `new`. */
export function RecordEditor<T extends CardTable>({ table, Editor, keepsDraft }: Props<T>): ReactNode {
  const t = useWords();
  const { book, clients, card, drafts } = useServices();
  const { id: clientId, recordId, from = '' } = useLocalSearchParams<{ id: string; recordId: string; from?: string }>();
  const offerUndo = useOfferUndo();
  const address = { clientId, table, recordId, from };

  const opened = useSnapshot([address], async () => {
    const draft = keepsDraft ? await drafts.find(address) : undefined;
    const client = await clients.find(clientId);
    const record = recordId === 'new' ? undefined : await card.find(table, recordId);
    // A draft opens even if its client or record was deleted elsewhere meanwhile: it is the only copy.
    if (!draft && (!client || (recordId !== 'new' && record?.clientId !== clientId))) return undefined;
    return {
      record,
      id: draft?.id ?? record?.id ?? book.newId(),
      baseRev: draft?.baseRev ?? record?.rev ?? '',
      values: draft?.values,
      subtitle: client?.name ?? draft?.clientName ?? '',
      source: from ? ((await card.find('visits', from)) ?? (await card.find('strandTests', from))) : undefined,
    };
  });

  const name: CardTable = table;
  return (
    <Found query={opened} missingTitle={t(recordId === 'new' ? 'faults.missing.client' : 'faults.missing.record')}>
      {({ record, id, baseRev, values, ...shown }) => (
        <Editor
          key={id}
          {...shown}
          clientId={clientId}
          title={t(`records.${name}.${record ? 'edit' : 'new'}`)}
          record={record}
          isEdit={!!record}
          editOf={(fields) => ({ id, baseRev, fields: { clientId, ...fields } })}
          draft={
            keepsDraft
              ? {
                  values,
                  keep: (typed) => drafts.keep({ ...address, id, baseRev, values: typed }),
                  drop: () => drafts.drop(id),
                }
              : undefined
          }
          removal={
            record && {
              label: t(`records.${name}.delete`),
              question: t(`records.${name}.deleteQuestion`),
              remove: () => card.remove(table, id, baseRev).then(() => offerUndo([{ table, id }])),
            }
          }
        />
      )}
    </Found>
  );
}
