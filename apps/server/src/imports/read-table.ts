import { MAX_IMPORT_ROWS, type RowRemark } from '@bedside/contract/imports';
import Papa from 'papaparse';
import { Problem } from '../problem.ts';
import { type Columns, plainWord, type Values } from './columns.ts';

export interface TableRow<Of extends Columns> {
  row: number;
  values: Values<Of>;
}

export interface Table<Of extends Columns> {
  /** Those without an error. */
  rows: TableRow<Of>[];
  errors: RowRemark[];
  ignoredColumns: string[];
}

interface Header {
  delimiter: string;
  index: number;
  cells: string[];
  /** Where each column that the file has stands. */
  places: Map<string, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 30;
const LONGEST_QUOTE = 60;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('invalid', 'The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".');
  }
}

/** Without the apostrophe or formula by which spreadsheets keep leading zeros. */
function cleanCell(cell: string): string {
  return cell
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(\d.*)/, '$1$2');
}

function placesIn(cells: string[], columns: Columns): Header['places'] {
  const words = cells.map(plainWord);
  return new Map(
    Object.entries(columns).flatMap(([key, { headings }]) => {
      const place = headings.map((heading) => words.indexOf(plainWord(heading))).find((found) => found >= 0);
      return place === undefined ? [] : [[key, place] as const];
    }),
  );
}

/** The row and separator that name the most columns. */
function findHeader(text: string, columns: Columns): Header {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MOST_TITLE_ROWS }).data.map((row, index) => {
      const cells = row.map(cleanCell);
      return { delimiter, index, cells, places: placesIn(cells, columns) };
    }),
  ).sort((a, b) => b.places.size - a.places.size);
  if (!header) throw new Problem('invalid', 'The file is empty.');

  const [, missing] =
    Object.entries(columns).find(([key, { isRequired }]) => isRequired && !header.places.has(key)) ?? [];
  if (missing)
    throw new Problem('invalid', `The file needs a header row with a column "${missing.headings[0]}".`);
  const words = header.cells.map(plainWord);
  const twice = header.places.values().find((place) => words.lastIndexOf(words[place] ?? '') !== place);
  if (twice !== undefined)
    throw new Problem('invalid', `The file has two columns called "${header.cells[twice]}".`);
  return header;
}

function readRow(cells: string[], header: Header, columns: Columns): { values: unknown; messages: string[] } {
  const width = header.cells.findLastIndex(Boolean) + 1;
  if (cells.slice(width).some(Boolean)) {
    const message = `It has more cells than the header. Put quotes around text that holds "${header.delimiter}".`;
    return { values: null, messages: [message] };
  }
  const messages: string[] = [];
  const values = Object.entries(columns).map(([key, column]) => {
    const place = header.places.get(key) ?? -1;
    const cell = cells[place] ?? '';
    const { data, error } = column.cell.safeParse(cell);
    const subject = `${header.cells[place] ?? column.headings[0]}${cell && ` "${cell.slice(0, LONGEST_QUOTE)}"`}`;
    if (error) messages.push(`${subject}: ${error.issues[0]?.message}.`);
    return [key, data];
  });
  return { values: Object.fromEntries(values), messages };
}

/** Reads a CSV file as people save it: any separator and column order, under a title, with empty rows. */
export function readTable<Of extends Columns>(bytes: Uint8Array, columns: Of): Table<Of> {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);
  const parsed = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const [broken] = parsed.errors;
  if (broken)
    throw new Problem('invalid', `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`);

  const headerText = plainWord(header.cells.join());
  const filled = parsed.data
    .flatMap((cells, index) =>
      index > header.index && cells.some(Boolean) ? [{ row: index + 1, cells }] : [],
    )
    .filter(({ cells }) => !['', headerText].includes(plainWord(cells.join())));
  if (filled.length === 0) throw new Problem('invalid', 'The file has no rows under its header.');
  if (filled.length > MAX_IMPORT_ROWS) {
    throw new Problem(
      'too-large',
      `A file can have at most ${MAX_IMPORT_ROWS} rows. Split it, and import each part.`,
    );
  }

  const read = filled.map(({ row, cells }) => ({ row, ...readRow(cells.map(cleanCell), header, columns) }));
  const used = new Set(header.places.values());
  return {
    rows: read.flatMap(({ row, values, messages }) =>
      messages.length > 0 ? [] : [{ row, values: values as Values<Of> }],
    ),
    errors: read.flatMap(({ row, messages }) => messages.map((message) => ({ row, message }))),
    ignoredColumns: header.cells.filter((cell, place) => cell !== '' && !used.has(place)),
  };
}
