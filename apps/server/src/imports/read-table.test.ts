import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { codeCell, type Columns, yesNoCell } from './columns.ts';
import { readTable } from './read-table.ts';

const columns = {
  name: { headings: ['Name', 'Description'], isRequired: true, cell: z.string().min(1, 'Required') },
  code: { headings: ['Item code'], cell: codeCell },
  isKept: { headings: ['Kept'], cell: yesNoCell },
} satisfies Columns;

const read = (text: string | Buffer) => readTable(Buffer.from(text), columns);

test('a table reads the same under any separator, title, line ending and letter case', () => {
  const saved = fc.record({
    names: fc.array(fc.stringMatching(/^[a-zé][a-z,;|"]{0,8}$/), { minLength: 1 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    title: fc.constantFrom([], [['Stock list, by name; 2027'], []]),
    mark: fc.constantFrom('', '\uFEFF'),
  });
  return fc.assert(
    fc.property(saved, ({ names, title, mark, ...format }) => {
      const rows = [
        ...title,
        ['KEPT', ' item_code', 'name'],
        ...names.flatMap((name) => [
          ['Y', "'007", name],
          ['', '', ''],
        ]),
      ];
      expect(read(mark + Papa.unparse(rows, format)).rows).toEqual(
        names.map((name, index) => ({
          row: title.length + 2 + 2 * index,
          values: { name, code: '007', isKept: true },
        })),
      );
    }),
  );
});

test('each error names its row, column and cause', () => {
  const { rows, errors, ignoredColumns } = read(
    'Name,Item code,Kept,Shelf\nA,3.12E+11,no\n,1,maybe\nB,="0012"\nC, large,1,yes,4',
  );
  expect(rows).toEqual([{ row: 4, values: { name: 'B', code: '0012', isKept: null } }]);
  expect(errors).toEqual([
    { row: 2, message: expect.stringContaining('Item code "3.12E+11": A spreadsheet has rounded this code') },
    { row: 3, message: 'Name: Required.' },
    { row: 3, message: 'Kept "maybe": Use yes or no.' },
    { row: 5, message: expect.stringContaining('more cells than the header') },
  ]);
  expect(ignoredColumns).toEqual(['Shelf']);
});

test.each([
  ['is empty', ''],
  ['a column "Name"', 'Item code,Kept\n1,yes'],
  ['no rows under its header', 'Name\n\n'],
  ['two columns called "Name"', 'Name,NAME\nA,B'],
  ['Row 3 has a quotation mark', 'Name\nA\n"B\nC'],
  ['save it as "CSV UTF-8"', Buffer.from('Name\nCafé', 'latin1')],
  ['at most 10000 rows', `Name${'\nA'.repeat(10_001)}`],
])('a file that cannot be read says why: %s', (cause, file) => {
  expect(() => read(file)).toThrow(cause);
});
