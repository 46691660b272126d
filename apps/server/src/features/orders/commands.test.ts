import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startProgram } from '../../../../../test/support/program.ts';
import { readFhirFile } from '../../hospital/orders/fhir-files.ts';

const folder = mkdtempSync(path.join(tmpdir(), 'preview-'));
afterAll(() => rmSync(folder, { recursive: true }));

function aFile(name: string, text: string) {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

const aRequest = (id: string, subject: string, text: string, status = 'active') => ({
  ...{ resourceType: 'MedicationRequest', id, status, intent: 'order' },
  subject: { reference: subject },
  medicationReference: { reference: 'urn:uuid:drug' },
  dosageInstruction: [{ text }],
});

const bundle = {
  resourceType: 'Bundle',
  entry: [
    { fullUrl: 'urn:uuid:rosa', resource: { resourceType: 'Patient', id: '1' } },
    {
      fullUrl: 'urn:uuid:drug',
      resource: { resourceType: 'Medication', code: { text: 'Amoxicillin 250 mg capsule' } },
    },
    { resource: aRequest('a', 'urn:uuid:rosa', '250-500 mg PO daily at 14:00') },
  ],
};
const lines = [
  { resourceType: 'AllergyIntolerance', patient: { reference: 'Patient/1' }, code: { text: 'PCN' } },
  aRequest('b', 'Patient/2', '500 mg PO as directed'),
  aRequest('c', 'Patient/2', '500 mg PO daily', 'stopped'),
];
const files = [
  aFile('bundle.json', `\uFEFF${JSON.stringify(bundle, null, 2)}`),
  aFile('more.ndjson', lines.map((line) => `${JSON.stringify(line)}\r\n\r\n`).join('')),
];

function preview(...options: string[]) {
  const span = ['--zone', 'America/New_York', '--at', '2027-03-13T12:00:00Z', '--hours', '48'];
  return startProgram('facility', {}, ['preview', ...files, ...span, ...options]).ended;
}

test('preview --json gives one object for each request, with no database', async () => {
  expect(JSON.parse((await preview('--json')).stdout)).toEqual([
    {
      id: 'a',
      outcome: 'ready',
      reason: null,
      drug: 'Amoxicillin 250 mg capsule',
      ingredients: ['amoxicillin'],
      dose: { low: 250, high: 500, unit: 'mg' },
      routes: ['oral'],
      asNeeded: false,
      dueAt: ['2027-03-13T19:00:00.000Z', '2027-03-14T18:00:00.000Z'],
      allergy: 'stop',
    },
    expect.objectContaining({ id: 'b', outcome: 'review', dose: null, dueAt: [], allergy: 'unchecked' }),
    expect.objectContaining({ id: 'c', outcome: 'skipped', reason: 'Not active: its status is stopped.' }),
  ]);
});

test('preview prints a table in facility time', async () => {
  const { stdout } = await preview();
  expect(stdout).toMatch(
    /^a +ready +Amoxicillin 250 mg capsule +250 to 500 mg +oral +03-13 14:00, 03-14 14:00 +stop$/m,
  );
  expect(stdout).toContain('1 ready, 1 for review, 1 skipped');
});

test('a bad option is one line that names it', async () => {
  expect(await preview('--at', '13/03/2027')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^--at "13\/03\/2027" is not an instant.*\n$/),
  });
});

test.each([
  ['', 'is empty'],
  ['<Bundle/>', 'is not valid JSON'],
  ['{"resourceType":"Patient"}\n{"resourceType":', 'line 2 is not valid JSON'],
  ['[{"id":"1"}]', 'item 1 is not a FHIR resource'],
  ['{"resourceType":"Bundle","entry":{}}', 'not a list of entries'],
])('the file %j is refused with its cause', async (text, cause) => {
  await expect(readFhirFile(aFile('bad.json', text))).rejects.toThrow(cause);
});
