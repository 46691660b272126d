import { exportAudit, searchAudit } from '@bedside/contract/audit';
import { linkMother } from '@bedside/contract/infants';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { bandOf, NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import type { Ward } from '../../../../../test/support/ward.ts';
import { sql } from 'kysely';
import { formatAuditCsv } from './export.ts';

const searchRows = async (ward: Ward, who, filter = {}) =>
  (await ward.as(who).call(searchAudit, filter)).rows;

function recordTypedBand(ward: Ward, patient, reason: string) {
  const band = { method: 'typed', code: patient.wristbandCode, reason } as const;
  return ward.as('nurse').record(patient, 'identification', {}, { band });
}

function insertChartViews({ db, facility }: Ward, rowCount: number, at = NOW) {
  return sql`
    insert into audit_events (facility_id, user_id, action, outcome, detail, at, received_at)
    select ${facility.id}, ${facility.userIds.nurse}, 'chart-view', 'ok', '{}', ${at}, ${at}
    from generate_series(1, ${rowCount})`.execute(db);
}

describe('what is audited', () => {
  test('a sign-in, view, write, correction, override, mismatch and refusal each appear once', async ({
    ward,
  }) => {
    const [patient, otherUnitPatient] = [await ward.admit(), await ward.admit({ unit: 'maternity' })];
    const { record, chart } = ward.as('nurse');
    await record(patient, 'chart-view', {});
    const { id } = await record(patient, 'vitals', { heartRate: 70 });
    await record(
      patient,
      'vitals',
      { heartRate: 71 },
      { correction: { of: id, reason: 'Typo', enteredInError: false } },
    );
    await recordTypedBand(ward, patient, 'Band smudged');
    await record(patient, 'mismatch', {
      check: 'patient',
      cause: 'other-patient',
      scan: bandOf(otherUnitPatient),
    });
    await expect(chart(otherUnitPatient)).rejects.toThrow('Not permitted');
    await expect(record(patient, 'identification', {}, { band: bandOf(otherUnitPatient) })).rejects.toThrow(
      'wristband',
    );

    const rows = await searchRows(ward, 'admin', { staffId: ward.facility.userIds.nurse });
    expect(rows.map(({ title, outcome }) => `${title} (${outcome})`).sort()).toEqual([
      'Correction: Vitals (ok)',
      'Identify patient (override)',
      'Identify patient (refused)',
      'Not permitted (refused)',
      'Sign in (ok)',
      'View chart (ok)',
      'Vitals (ok)',
      'Wrong patient stopped (mismatch)',
    ]);
  });

  test.for([
    ['charge', 'Refused request'],
    ['nurse', 'Not permitted'],
  ])("a command refused to the %s is in the patient's trail", async ([who, title], { ward }) => {
    const patient = await ward.admit();
    const input = {
      patientId: patient.id,
      infantBand: bandOf(patient),
      motherBand: bandOf(patient),
      replaces: null,
    };
    await expect(ward.as(who).call(linkMother, input)).rejects.toThrow();
    expect(await searchRows(ward, 'charge', { mrn: patient.mrn, outcome: 'refused' })).toMatchObject([
      { title, details: [`Request: ${linkMother.summary}`] },
    ]);
  });

  test("searches and exports by MRN are in the patient's trail", async ({ ward }) => {
    const { mrn } = await ward.admit();
    await ward.as('admin').call(searchAudit, { mrn });
    ward.clock.advanceMinutes(1);
    await ward.as('admin').call(exportAudit, { mrn });
    expect(await searchRows(ward, 'admin', { mrn })).toMatchObject([
      { title: 'Export audit trail', actorName: 'Felix Brandt', details: ['Entries: 1'] },
      { title: 'Search audit trail' },
    ]);
  });
});

describe('visibility', () => {
  test("a charge nurse reads the patient's name and the reason", async ({ ward }) => {
    const patient = await ward.admit();
    await recordTypedBand(ward, patient, 'Arm in a cast');
    expect(await searchRows(ward, 'charge', { outcome: 'override' })).toMatchObject([
      { patientName: patient.name, details: ['Wristband code typed: Arm in a cast'] },
    ]);
  });

  test('an administrator reads only the MRN and the kind of override', async ({ ward }) => {
    const patient = await ward.admit();
    await recordTypedBand(ward, patient, 'Arm in a cast');
    expect(await searchRows(ward, 'admin', { outcome: 'override' })).toMatchObject([
      { mrn: patient.mrn, patientName: null, details: ['Wristband code typed'] },
    ]);
  });

  test("another unit's charge nurse finds nothing", async ({ ward }) => {
    const patient = await ward.admit();
    await recordTypedBand(ward, patient, 'Arm in a cast');
    expect(await searchRows(ward, 'maternityCharge', { mrn: patient.mrn })).toEqual([]);
    expect(await searchRows(ward, 'maternityCharge')).toEqual([]);
  });
});

describe('search', () => {
  test('days are facility days', async ({ ward }) => {
    const [before, first, last, after] = [
      '2027-02-08T04:59:59.999Z',
      '2027-02-08T05:00:00.000Z',
      '2027-02-09T04:59:59.999Z',
      '2027-02-09T05:00:00.000Z',
    ];
    for (const at of [before, first, last, after]) await insertChartViews(ward, 1, at);
    const rows = await searchRows(ward, 'admin', { firstDay: '2027-02-08', lastDay: '2027-02-08' });
    expect(rows.map(({ at }) => at)).toEqual([last, first]);
  });

  test('paging returns each entry once, even when timestamps are equal', async ({ ward }) => {
    await insertChartViews(ward, 120);
    const ids = [];
    let cursor;
    do {
      const page = await ward.as('admin').call(searchAudit, { staffId: ward.facility.userIds.nurse, cursor });
      ids.push(...page.rows.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
  });
});

describe('export', () => {
  const row = { at: NOW, receivedAt: NOW, title: 'Dose', outcome: 'ok', details: [] };
  const roundTripRow = (actorName: string) =>
    Papa.parse(formatAuditCsv([{ ...row, actorName }], 'America/New_York'), { header: true, delimiter: ',' })
      .data;

  test('a row has facility time and UTC', () => {
    expect(roundTripRow('Zoë "Z", RN')).toMatchObject([
      { Time: '2027-02-09 10:00', 'Time (UTC)': NOW, Person: 'Zoë "Z", RN' },
    ]);
  });

  test('a cell that a spreadsheet would evaluate stays text', async () => {
    const prefixes = fc.constantFrom('=', '+', '-', '@', '\t', '\r', ' =', '＝');
    const suffixes = fc.string({ unit: fc.constantFrom('a', '1', '"', ',', ';', '\n', '\r', '=') });
    const property = fc.property(prefixes, suffixes, (prefix, suffix) => {
      expect(roundTripRow(prefix + suffix)).toMatchObject([{ Person: `'${prefix}${suffix}` }]);
    });
    await fc.assert(property);
  });

  test('too many entries are an error, not a truncated file', async ({ ward }) => {
    await insertChartViews(ward, 20_001);
    await expect(ward.as('admin').call(exportAudit, {})).rejects.toThrow('at most 20,000 entries');
  });
});
