import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { LIMITS } from '@/constants/limits';
import { ClientFacts } from '@/feature/card/components/ClientFacts';
import { useFormat } from '@/hooks/useFormat';
import { useLongJob } from '@/hooks/useLongJob';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Client } from '@/schemas/records';
import type { OpenedList } from '@/services/import.service';
import { isNameRole } from '@/services/import/columnRoles';
import { gainsOf } from '@/services/import/gains';
import { chooseSheet, matchColumns } from '@/services/import/matchColumns';
import { readClients, type ClientList } from '@/services/import/readClients';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';
import { ColumnMatch, type Reading } from './ColumnMatch';
import { JobButton } from './JobButton';
import { RowNotes } from './RowNotes';

const CLIENTS_SHOWN = 3;
const NOBODY: ClientList<Client> = { clients: [], skipped: [], shortened: [] };

/** How a client list reads, with the means to correct that, and the button that imports it. */
export function ListPreview({ list, onDone }: { list: OpenedList; onDone(): void }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { imports } = useServices();
  const { fileName, sheets, existing } = list;
  const today = useToday();
  const locale = usePreferences((state) => state.locale);
  const [reading, setReading] = useState<Reading>(() => {
    const sheet = chooseSheet(sheets, { locale, today });
    return { sheet, match: matchColumns(sheet, { locale, today }) };
  });
  const hasNames = reading.match.columns.some(({ role }) => isNameRole(role));
  const { clients, skipped, shortened } = useMemo(
    () => (hasNames ? readClients(reading.sheet, reading.match, { today, existing }) : NOBODY),
    [hasNames, reading, today, existing]
  );
  const gains = useMemo(() => gainsOf(skipped), [skipped]);
  const count = clients.length + gains.length;
  const job = useLongJob((onProgress) => imports.add({ clients, gains }, fileName, onProgress).then(onDone));

  return (
    <>
      <Section title={t('typing.preview')} aside={fileName}>
        {clients.slice(0, CLIENTS_SHOWN).map((client, index) => (
          <View key={index} className="gap-1 rounded-2xl bg-tile p-3">
            <Text variant="strong">{client.name}</Text>
            <ClientFacts client={client} />
          </View>
        ))}
        {skipped.length > 0 && (
          <Text variant="small" tone="muted">{`${t('import.skipped')}: ${format.number(skipped.length)}`}</Text>
        )}
        {shortened.length > 0 && <Notice tint="amber" text={`${t('import.shortened')}: ${shortened.length}`} />}
        {gains.length > 0 && <Text variant="small">{t('import.gains', { number: format.number(gains.length) })}</Text>}
        {sheets.length > 1 && (
          <Notice
            tint="blue"
            icon="albums-outline"
            text={t('import.sheetOf', {
              number: sheets.indexOf(reading.sheet) + 1,
              total: sheets.length,
              name: reading.sheet.name,
            })}
          />
        )}
        {count > 0 ? (
          <JobButton label={t('import.start', { count })} job={job} />
        ) : (
          <Notice tint="amber" text={t(hasNames ? 'import.nobodyNew' : 'import.errors.noNameColumn')} />
        )}
      </Section>
      <ColumnMatch sheets={sheets} reading={reading} options={{ locale, today }} onChange={setReading} />
      <RowNotes
        title={t('import.shortened')}
        hint={t('import.shortenedHint', { max: format.number(LIMITS.longText) })}
        notes={shortened.map(({ row, name, overflow }) => ({ row, remark: name, text: overflow }))}
      />
      <RowNotes
        title={t('import.skipped')}
        notes={skipped.map(({ row, reason, cells }) => ({
          row,
          remark: t(`import.reasons.${reason}`),
          text: cells.slice(0, 4).join(' · '),
        }))}
      />
    </>
  );
}
