import { parse } from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';

import { CSV_LAYOUTS, type CsvLayout } from './csv-layouts';
import { ImportFileError } from './errors';

export type CsvHeader = {
  layout: CsvLayout;
  delimiter: string;
  rowNumber: number;
  columns: string[];
};

export type CsvRecord = { rowNumber: number; cells: string[] };

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;

// Other tables of a Samsung Health archive, such as caffeine_intake, have the water table's columns.
const OTHER_SAMSUNG_TABLE_PATTERN = /^\W*com\.samsung\.s?health\.(?!water_intake)/i;

function normalizeColumnNames(cells: string[]): string[] {
  const columns = cells.map((cell) =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s_().[\]"'-]/g, ''),
  );
  return columns.slice(0, columns.findLastIndex(Boolean) + 1);
}

/** Tries each delimiter, because a title above the header misleads papaparse's own detection. */
export function findCsvHeader(text: string): CsvHeader {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  if (OTHER_SAMSUNG_TABLE_PATTERN.test(prefix)) throw new ImportFileError('unknownLayout');

  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of parse<string[]>(prefix, { delimiter }).data.entries()) {
      const columns = normalizeColumnNames(cells);
      const isUniqueColumn = (name: string): boolean =>
        columns.filter((column) => column === name).length === 1;
      const layout = CSV_LAYOUTS.find(({ requiredColumns }) =>
        requiredColumns.every(isUniqueColumn),
      );
      if (layout) return { layout, delimiter, rowNumber: index + 1, columns };
    }
  }
  throw new ImportFileError('unknownLayout');
}

/** Returns the non-empty rows below `header`. */
export function readCsvRecords(text: string, header: CsvHeader): CsvRecord[] {
  const records: CsvRecord[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter: header.delimiter,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      // After a quoting error, one cell can contain any number of later rows.
      if (errors.length > 0) throw new ImportFileError('brokenQuotes', String(rowNumber));
      if (rowNumber <= header.rowNumber || cells.every((cell) => cell.trim() === '')) return;
      if (records.length === MAX_IMPORT_ROW_COUNT) throw new ImportFileError('tooManyRows');
      records.push({ rowNumber, cells });
    },
  });
  return records;
}
