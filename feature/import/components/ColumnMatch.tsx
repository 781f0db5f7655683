import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { offerChoices, type Choice } from '@/components/overlay/choices';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLUMN_ROLES, DATE_ORDERS, type DateOrder } from '@/constants/import';
import { useWords } from '@/hooks/useWords';
import type { Sheet } from '@/services/import/grid';
import { matchColumns, withRole, type Match, type MatchOptions } from '@/services/import/matchColumns';

export interface Reading {
  sheet: Sheet;
  match: Match;
}

interface RowProps<Value extends string> {
  title: string;
  hint?: string;
  selected: Value;
  choices: Choice<Value>[];
  onChoose(value: Value): void;
}

function ChoiceRow<Value extends string>({ hint, ...request }: RowProps<Value>): ReactNode {
  const { title, selected, choices } = request;
  return (
    <Touchable
      onPress={() => offerChoices(request)}
      className="min-h-11 flex-row flex-wrap items-center gap-x-3 gap-y-1 border-t border-divider pt-3">
      <View className="shrink grow basis-32">
        <Text variant="label">{title}</Text>
        {!!hint && (
          <Text variant="tiny" tone="muted">
            {hint.slice(0, 90)}
          </Text>
        )}
      </View>
      <Tag
        tint={selected === 'ignore' ? 'ink' : 'accent'}
        label={choices.find(({ value }) => value === selected)?.label ?? selected}
      />
    </Touchable>
  );
}

interface Props {
  sheets: Sheet[];
  reading: Reading;
  options: MatchOptions;
  onChange(reading: Reading): void;
}

const HEADER_CHOICES = 10;

/** What the reader took the sheet, the header and each column for. Each can be corrected. */
export function ColumnMatch({ sheets, reading: { sheet, match }, options, onChange }: Props): ReactNode {
  const t = useWords();
  const readAnew = (chosen = sheet, headerRow?: number): void =>
    onChange({ sheet: chosen, match: matchColumns(chosen, { ...options, headerRow }) });

  function setOrder(index: number, order: DateOrder): void {
    const columns = match.columns.map((column, at) =>
      at === index && column.role === 'birthDate' ? { ...column, dates: { ...column.dates, order } } : column
    );
    onChange({ sheet, match: { ...match, columns } });
  }

  const headers = sheet.rows.slice(0, HEADER_CHOICES).map(({ number, cells }) => ({
    value: String(number),
    label: t('import.row', { number }),
    hint: cells.filter(Boolean).join(' · ').slice(0, 60),
  }));

  return (
    <Section title={t('import.columns')}>
      {sheets.length > 1 && (
        <ChoiceRow
          title={t('import.sheet')}
          selected={String(sheets.indexOf(sheet))}
          choices={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
          onChoose={(index) => readAnew(sheets[Number(index)])}
        />
      )}
      <ChoiceRow
        title={t('import.headerRow')}
        selected={String(match.headerRow)}
        choices={[{ value: '0', label: t('import.noHeader') }, ...headers]}
        onChoose={(row) => readAnew(sheet, Number(row))}
      />
      {match.columns.map(
        (column, index) =>
          column.samples.length > 0 && (
            <Fragment key={index}>
              <ChoiceRow
                title={column.header || t('import.column', { number: index + 1 })}
                hint={column.samples.slice(0, 2).join(' · ')}
                selected={column.role}
                choices={COLUMN_ROLES.map((value) => ({ value, label: t(`import.roles.${value}`) }))}
                onChoose={(role) => onChange({ sheet, match: withRole(sheet, match, index, role, options.locale) })}
              />
              {column.role === 'birthDate' && column.dates.source !== 'unneeded' && (
                <ChoiceRow
                  title={t('import.dateOrder')}
                  hint={t(`import.orderSources.${column.dates.source}`)}
                  selected={column.dates.order}
                  choices={DATE_ORDERS.map((value) => ({ value, label: t(`import.orders.${value}`) }))}
                  onChoose={(order) => setOrder(index, order)}
                />
              )}
            </Fragment>
          )
      )}
    </Section>
  );
}
