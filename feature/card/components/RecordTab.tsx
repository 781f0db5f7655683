import isEqual from 'fast-deep-equal';
import { memo, useMemo, type FunctionComponent, type ReactElement, type ReactNode } from 'react';
import { Button, EditButton } from '@/components/Button';
import { Section } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { PagedList } from '@/components/PagedList';
import { Message } from '@/components/states/Message';
import type { Page } from '@/db/rows';
import { useBookPages } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { CardTable, Stored } from '@/schemas/records';
import { openEditor } from '../routes';
import { useOverview } from '../useOverview';

const ICONS = {
  visits: 'color-palette-outline',
  strandTests: 'flask-outline',
  planSteps: 'flag-outline',
  careAdvice: 'leaf-outline',
} satisfies Partial<Record<CardTable, IconName>>;

/** The tables that have a tab of the card. */
type TabTable = keyof typeof ICONS;

const CARDS_ON_A_SCREEN = 6;

export function NoRecords({ table }: { table: TabTable }): ReactNode {
  const t = useWords();
  return <Message icon={ICONS[table]} title={t(`records.${table}.empty`)} hint={t(`records.${table}.emptyHint`)} />;
}

export function AddRecordButton({ table }: { table: CardTable }): ReactNode {
  const t = useWords();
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
  const t = useWords();
  const edit = <EditButton label={t(`records.${table}.edit`)} onPress={() => openEditor(table, record)} />;
  return (
    <Section title={useFormat().day(record.date)} aside={edit}>
      {children}
    </Section>
  );
}

interface TabProps<T extends TabTable> {
  table: T;
  Row: FunctionComponent<{ item: Stored<T> }>;
  /** For rows that need more than the record itself. */
  read?(clientId: string, page: Page): Promise<Stored<T>[]>;
  header?: ReactElement;
}

/** A tab of the card that lists one kind of record, newest first. */
export function RecordTab<T extends TabTable>({ table, Row, read, header }: TabProps<T>): ReactNode {
  const { card } = useServices();
  const { id } = useOverview().client;
  const query = useBookPages(
    [[table], 'pages', id],
    CARDS_ON_A_SCREEN,
    (page) => read?.(id, page) ?? card.page(table, id, page)
  );
  // A new record on top moves every other one down, and none of those needs drawing again.
  const SteadyRow = useMemo(() => memo(Row, isEqual), [Row]);
  return (
    <>
      <PagedList query={query} Row={SteadyRow} header={header} empty={<NoRecords table={table} />} />
      <AddRecordButton table={table} />
    </>
  );
}
