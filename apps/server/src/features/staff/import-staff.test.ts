import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importStaff } from '@bedside/contract/staff';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, onTestFinished } from 'vitest';
import { people } from '../../../../../test/stand-ins/invented-facility.ts';
import { startProgram } from '../../../../../test/support/program.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { changeUser, findUser } from '../../../../../test/support/users.ts';
import { readTable } from '../../imports/read-table.ts';
import { staffColumns } from './staff-file.ts';

const HEADER = 'name,subject,role,units,badge';
const VALID_ROW = '"Duarte, Inês",iduarte,Charge nurse,4 west medical; 2 East Mother-Baby,00417';

const buildCsv = (rows: string[]) => [HEADER, ...rows].join('\n');

function importRows(ward, rows: string[], isDryRun = false) {
  return ward
    .as('admin')
    .call(importStaff, { base64: Buffer.from(buildCsv(rows)).toString('base64'), isDryRun });
}

describe('the import route', () => {
  test('adds a user with their role, units and badge', async ({ ward }) => {
    expect(await importRows(ward, [VALID_ROW])).toMatchObject({ isImported: true, added: 1 });
    expect(await findUser(ward, 'iduarte')).toMatchObject({
      displayName: 'Duarte, Inês',
      role: 'charge',
      unitIds: expect.arrayContaining(Object.values(ward.facility.unitIds)),
      hasBadge: true,
    });
  });

  test('changes nothing in a dry run', async ({ ward }) => {
    expect(await importRows(ward, [VALID_ROW], true)).toMatchObject({ isImported: false, added: 1 });
    expect(await findUser(ward, 'iduarte')).toBeUndefined();
  });

  test('is idempotent', async ({ ward }) => {
    await importRows(ward, [VALID_ROW]);
    expect(await importRows(ward, [VALID_ROW])).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  test('keeps the stored units and badge where those cells are empty', async ({ ward }) => {
    await importRows(ward, ['Amara Okafor,nurse,charge,,']);
    expect(await findUser(ward, 'nurse')).toMatchObject({
      role: 'charge',
      unitIds: [ward.facility.unitIds.medical],
      hasBadge: true,
    });
  });

  test('swaps two badges', async ({ ward }) => {
    const rows = [
      `Amara Okafor,nurse,nurse,,${people.colleague.badge}`,
      `Ben Castillo,colleague,nurse,,${people.nurse.badge}`,
    ];
    expect(await importRows(ward, rows)).toMatchObject({ isImported: true, updated: 2 });
  });

  test('does not reactivate a user', async ({ ward }) => {
    await changeUser(ward, 'nurse', { active: false });
    await importRows(ward, ['Amara Reyes,nurse,nurse,,']);
    expect(await findUser(ward, 'nurse')).toMatchObject({ displayName: 'Amara Reyes', active: false });
  });

  test('names the row and cause of every error, and imports no row', async ({ ward }) => {
    const { errors } = await importRows(ward, [
      VALID_ROW,
      'Jo Park,jpark,doctor,,',
      'Kim Lund,klund,nurse,9 North,',
      `Lee Tan,ltan,nurse,,${people.nurse.badge}`,
      'Felix Brandt,admin,nurse,,',
      'Mia Holm,mholm,,,',
    ]);
    expect(errors).toEqual([
      { row: 3, message: 'role "doctor": Use nurse or charge or admin.' },
      { row: 4, message: expect.stringContaining('no unit called "9 North"') },
      { row: 5, message: 'Amara Okafor already has this badge.' },
      { row: 6, message: expect.stringContaining('is the last administrator') },
      { row: 7, message: 'role: Required.' },
    ]);
    expect(await findUser(ward, 'iduarte')).toBeUndefined();
  });
});

test('a staff file is read the same with any column order, delimiter and quoting', async () => {
  const cells = {
    name: "O'Neil, Zoë",
    subject: 'auth0|0042',
    role: 'RN',
    units: 'ICU; 4 West',
    badge: '00417',
  };
  const expectedValues = { ...cells, role: 'nurse', units: ['ICU', '4 West'] };
  const layouts = fc.record({
    columns: fc.shuffledSubarray(Object.keys(cells), { minLength: 5 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.property(layouts, (layout) => {
      const { rows } = readTable(Buffer.from(Papa.unparse([cells], layout)), staffColumns);
      expect(rows).toEqual([{ row: 2, values: expectedValues }]);
    }),
  );
});

test.for([
  ['Jo Park,jpark,nurse,,STAFF–7', /^badge .* long dashes/],
  ['Jo Park,o’park,nurse,,', /^subject .* curly quotes/],
  ['Jo Park,jpark,nurse,,4.82E+11', /^badge .* spreadsheet has rounded/],
] as const)('an automatically reformatted code is an error: %s', ([row, expectedMessage]) => {
  const { errors } = readTable(Buffer.from(buildCsv([row])), staffColumns);
  expect(errors).toEqual([{ row: 2, message: expect.stringMatching(expectedMessage) }]);
});

describe('facility import-staff', () => {
  async function runImport(rows: string[], options: string[], settings = {}) {
    const directory = await mkdtemp(path.join(tmpdir(), 'bedside-staff-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const file = path.join(directory, 'staff.csv');
    await writeFile(file, buildCsv(rows));
    return startProgram('facility', settings, ['import-staff', file, ...options]).ended;
  }

  test('--dry-run --json prints the rows without a database', async () => {
    const { stdout } = await runImport([VALID_ROW, 'Jo Park,jpark,Administrator,,'], ['--dry-run', '--json']);
    expect(JSON.parse(stdout)).toEqual([
      {
        name: 'Duarte, Inês',
        subject: 'iduarte',
        role: 'charge',
        units: ['4 west medical', '2 East Mother-Baby'],
        badge: '00417',
      },
      { name: 'Jo Park', subject: 'jpark', role: 'admin', units: [], badge: null },
    ]);
  });

  test('--dry-run fails on a repeated subject', async () => {
    expect(await runImport([VALID_ROW, 'Jo Park,iduarte,nurse,,'], ['--dry-run', '--json'])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Row 3: Row 2 has the same subject.\nNothing was imported.\n',
    });
  });

  test('without --dry-run stores the users', async ({ ward }) => {
    const { databaseUrl, serverSecret } = ward.deps;
    await runImport([VALID_ROW], [], {
      DATABASE_URL: databaseUrl,
      SERVER_SECRET: serverSecret,
      PUBLIC_URL: ward.url,
    });
    expect(await findUser(ward, 'iduarte')).toMatchObject({ role: 'charge' });
  });
});
