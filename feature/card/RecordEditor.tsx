import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Removal } from '@/components/form/FormScreen';
import { Found } from '@/components/states/Found';
import type { Edit } from '@/db/writer';
import { useSnapshot } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import type { CardTable, Fields, Stored } from '@/schemas/records';

export interface EditorProps<T extends CardTable> {
  /** As it was when the editor opened. There is none while a record is being created. */
  record?: Stored<T>;
  editOf(fields: Partial<Fields<T>>): Edit<T> & { fields: { clientId: string } };
  isEdit: boolean;
  title: string;
  subtitle: string;
  removal?: Removal;
}

interface Props<T extends CardTable> {
  table: T;
  Editor: ComponentType<EditorProps<T>>;
}

/** Opens the editor of the record that the route names, or of a new one for `new`. */
export function RecordEditor<T extends CardTable>({ table, Editor }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { book, clients, card } = useServices();
  const { id: clientId, recordId } = useLocalSearchParams<{ id: string; recordId: string }>();
  const [newId] = useState(book.newId);

  const opened = useSnapshot([clientId, recordId], async () => {
    const client = await clients.find(clientId);
    if (!client) return undefined;
    if (recordId === 'new') return { client, record: undefined };
    const record = await card.find(table, recordId);
    return record?.clientId === clientId ? { client, record } : undefined;
  });

  const name: CardTable = table;
  return (
    <Found query={opened} missingTitle={t(recordId === 'new' ? 'faults.missing.client' : 'faults.missing.record')}>
      {({ client, record }) => (
        <Editor
          title={t(`records.${name}.${record ? 'edit' : 'new'}`)}
          subtitle={client.name}
          record={record}
          isEdit={!!record}
          editOf={(fields) => ({ id: record?.id ?? newId, baseRev: record?.rev, fields: { clientId, ...fields } })}
          removal={
            record && {
              label: t(`records.${name}.delete`),
              question: t(`records.${name}.deleteQuestion`),
              remove: () => card.remove(table, record.id, record.rev),
            }
          }
        />
      )}
    </Found>
  );
}
