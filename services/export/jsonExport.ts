import type { OpenExportWriter } from './exportWriter';

export const FORMAT = { format: 'tintkeep', version: 1 };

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
      append(separator + page);
      separator = ',\n';
    },
    finish: async () => append(`${closeTable}}\n`),
  };
};
