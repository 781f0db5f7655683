import type { Db } from '@/db/connection';
import { contentOf, keyOf, rowsAt, type RecordKey } from '@/db/rows';
import type { Content } from '@/schemas/api/sync';

/** A record of any table, as lists outside a card show it. Its fields may be ones that this release cannot read. */
export interface NamedRecord extends RecordKey {
  fields: Content;
  clientName?: string;
}

export const clientOf = ({ table, id, fields }: NamedRecord): RecordKey => ({
  table: 'clients',
  id: table !== 'clients' && typeof fields.clientId === 'string' ? fields.clientId : id,
});

/** Says whose each record is, even where the client is deleted. */
export async function withClientNames<Item extends NamedRecord>(
  db: Db,
  items: Item[]
): Promise<(Item & NamedRecord)[]> {
  const clients = await rowsAt(db, items.map(clientOf));
  return items.map((item) => {
    const { name } = item.table === 'clients' ? item.fields : contentOf(clients.get(keyOf(clientOf(item))));
    return { ...item, clientName: typeof name === 'string' ? name : undefined };
  });
}
