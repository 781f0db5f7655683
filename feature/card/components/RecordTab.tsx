import { memo, useMemo, type FunctionComponent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { PagedList } from '@/components/PagedList';
import { Message } from '@/components/states/Message';
import { useBookPages } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { CardTable, Stored } from '@/schemas/records';
import { openEditor } from '../routes';
import { useOverview } from '../useOverview';

const ICONS: Record<CardTable, IconName> = {
  visits: 'color-palette-outline',
  strandTests: 'flask-outline',
  planSteps: 'flag-outline',
  careAdvice: 'leaf-outline',
};

const CARDS_ON_A_SCREEN = 6;

export function NoRecords({ table }: { table: CardTable }): ReactNode {
  const { t } = useTranslation();
  return <Message icon={ICONS[table]} title={t(`records.${table}.empty`)} hint={t(`records.${table}.emptyHint`)} />;
}

export function AddRecordButton({ table }: { table: CardTable }): ReactNode {
  const { t } = useTranslation();
  const clientId = useOverview().client.id;
  return (
    <FloatingBar>
      <Button afloat icon="add" label={t(`records.${table}.new`)} onPress={() => openEditor(table, { clientId })} />
    </FloatingBar>
  );
}

interface DatedCardProps {
  table: CardTable;
  record: { id: string; clientId: string; date: string };
  children: ReactNode;
}

/** A record under its date, with the button that edits it. */
export function DatedCard({ table, record, children }: DatedCardProps): ReactNode {
  const { t } = useTranslation();
  const edit = (
    <IconButton
      icon="create-outline"
      tone="accent"
      label={t(`records.${table}.edit`)}
      onPress={() => openEditor(table, record)}
      className="-m-2.5"
    />
  );
  return (
    <Section title={useFormat().day(record.date)} aside={edit}>
      {children}
    </Section>
  );
}

/** A tab of the card that lists one kind of record, newest first. */
export function RecordTab<T extends CardTable>({
  table,
  Row,
}: {
  table: T;
  Row: FunctionComponent<{ item: Stored<T> }>;
}): ReactNode {
  const { card } = useServices();
  const { id } = useOverview().client;
  const query = useBookPages([[table], 'pages', id], CARDS_ON_A_SCREEN, (page) => card.page(table, id, page));
  // A new record on top moves every other one down, and none of those needs drawing again.
  const RowOfRev = useMemo(() => memo(Row, (a, b) => a.item.rev === b.item.rev), [Row]);
  return (
    <>
      <PagedList query={query} Row={RowOfRev} empty={<NoRecords table={table} />} />
      <AddRecordButton table={table} />
    </>
  );
}
