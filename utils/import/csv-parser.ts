import type { DateOrder, ParsedFile, ParsedRow, RowProblem } from '@/types/import';

import { mapInBatches, type ProgressListener, scaleProgress } from '../batches';
import type { CellReader, RowContext } from './csv-layouts';
import { type CsvHeader, type CsvRecord, findCsvHeader, readCsvRecords } from './csv-table';
import { detectDateOrder, splitDateTimeCell } from './date-cell';
import { ImportRowError } from './errors';

export type CsvOptions = {
  /** The user's choice; detected from the rows when absent. */
  dateOrder?: DateOrder;
  timeZone: string;
  importedAt: string;
};

function createCellReader({ columns }: CsvHeader, { cells }: CsvRecord): CellReader {
  // NFKC turns no-break spaces and full-width digits into ASCII.
  return (column) => (cells[columns.indexOf(column)] ?? '').normalize('NFKC').trim();
}

/** A cut-off row has too few cells; an unquoted `1,300` shifts values beyond the last column. */
function hasExpectedCellCount({ columns }: CsvHeader, { cells }: CsvRecord): boolean {
  const extraCells = cells.slice(columns.length);
  return cells.length >= columns.length && extraCells.every((cell) => cell.trim() === '');
}

function parseRecord(
  header: CsvHeader,
  record: CsvRecord,
  context: RowContext & CsvOptions,
): ParsedRow | RowProblem {
  const { rowNumber, cells } = record;
  if (!hasExpectedCellCount(header, record)) {
    return { rowNumber, code: 'columnCount', value: cells.join(header.delimiter) };
  }
  try {
    const fields = header.layout.parseRow(createCellReader(header, record), context);
    const { importedAt } = context;
    return { rowNumber, fields: { ...fields, createdAt: importedAt, updatedAt: importedAt } };
  } catch (error) {
    if (error instanceof ImportRowError) return { rowNumber, code: error.code, value: error.value };
    throw error;
  }
}

async function detectColumnDateOrder(
  header: CsvHeader,
  records: CsvRecord[],
  onProgress: ProgressListener,
): Promise<DateOrder> {
  const getDateText = (record: CsvRecord): string => {
    const getCell = createCellReader(header, record);
    return splitDateTimeCell(getCell(header.layout.dateColumn)).dateText;
  };
  return detectDateOrder(new Set(await mapInBatches(records, getDateText, onProgress)));
}

export async function parseCsv(
  fileText: string,
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<ParsedFile> {
  // papaparse accepts one kind of line ending a file.
  const text = fileText.replace(/\r+\n?/g, '\n');
  const header = findCsvHeader(text);
  const records = readCsvRecords(text, header);

  const dateOrder =
    options.dateOrder ??
    (await detectColumnDateOrder(header, records, scaleProgress(onProgress, 0, 0.2)));
  const context = { ...options, dateOrder };
  const rows = await mapInBatches(
    records,
    (record) => parseRecord(header, record, context),
    scaleProgress(onProgress, 0.2, 1),
  );
  return { source: header.layout.source, rows, backup: null };
}
