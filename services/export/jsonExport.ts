import type { ExportedRow, OpenExportWriter } from './exportWriter';

export const FORMAT = { format: 'tintkeep', version: 1 };

/** The fields are stored as JSON already, so the stamps are joined to that text. */
function recordText({ id, updatedAt, deletedAt, rev, replaces, data }: ExportedRow): string {
  const stamps = { id, updatedAt, rev, ...(replaces.length > 0 && { replaces }), ...(deletedAt && { deletedAt }) };
  const fields = data?.slice(1, -1) ?? '';
  return `{${fields && `${fields},`}${JSON.stringify(stamps).slice(1)}`;
}

/** One JSON object: the header, then a list of records under each table's name, a record to a line. */
export const openJsonExport: OpenExportWriter = (header, write) => {
  const encoder = new TextEncoder();
  const append = (text: string): void => write(encoder.encode(text));
  let closeTable = '';
  let separator = '';

  append(JSON.stringify({ ...FORMAT, ...header }).slice(0, -1));
  return {
    startTable(table) {
      append(`${closeTable},\n"${table}":[\n`);
      closeTable = '\n]';
      separator = '';
    },
    addPage(_, page) {
      append(separator + page.map(recordText).join(',\n'));
      separator = ',\n';
    },
    finish: async () => append(`${closeTable}}\n`),
  };
};
