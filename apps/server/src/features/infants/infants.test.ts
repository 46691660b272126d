import { milkStock } from '@bedside/clinical/infants';
import { addHours, addMinutes } from '@bedside/clinical/time';
import { getAlerts } from '@bedside/contract/alerts';
import { linkMother } from '@bedside/contract/infants';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { admitFamily, eventOf, feedingFrom, labelOf, someMilk } from '../../../../../test/support/infants.ts';
import { bandOf, NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { dischargePatient, movePatient } from '../patients/stays.ts';
import { linkHospitalMother } from './link-mother.ts';

const flagsIn = async (nurse, patient) =>
  (await nurse.chart(patient)).records.flatMap(({ flags }) => flags.map(({ code }) => code));

async function aFamilyWithMilk(ward, stored = {}) {
  const nurse = ward.as('maternityNurse');
  const family = await admitFamily(ward, 'Lindqvist', ['Twin A', 'Twin B']);
  const milk = someMilk(family.mother.id, stored);
  const label = await nurse.record(family.mother, 'milk-label', milk);
  return { ...family, nurse, milk, label };
}

describe('milk', () => {
  test('twins share it, and a feeding of more than is left is flagged', async ({ ward }) => {
    const { nurse, mother, babies, milk } = await aFamilyWithMilk(ward);
    const { id } = await nurse.record(babies[0], 'feeding', feedingFrom(milk, '20.5'));
    expect(milkStock(mother.id, (await nurse.chart(babies[1])).milkRecords)).toMatchObject([
      { volumeMl: '39.5' },
    ]);
    expect((await sql`select * from feedings`.execute(ward.db)).rows).toMatchObject([
      {
        id,
        infantId: babies[0].id,
        containerId: milk.containerId,
        userId: ward.facility.userIds.maternityNurse,
        volumeMl: '20.5',
      },
    ]);

    await Promise.all(babies.map((twin) => nurse.record(twin, 'feeding', feedingFrom(milk, '30'))));
    expect([...(await flagsIn(nurse, babies[0])), ...(await flagsIn(nurse, babies[1]))]).toEqual([
      'milk-empty',
    ]);
  });

  test("a discharged mother's milk is still fed weeks later, by a nurse who cannot open her chart", async ({
    ward,
  }) => {
    const { nurse, mother, baby, milk } = await aFamilyWithMilk(ward, { storage: 'frozen' });
    await ward.run(async (ctx) =>
      dischargePatient(
        ctx,
        await movePatient(ctx, mother, { unitId: ward.facility.unitIds.medical, room: '1' }),
      ),
    );
    ward.clock.advanceMinutes(21 * 24 * 60);
    await expect(nurse.chart(mother)).rejects.toMatchObject({ status: 403 });

    const thaw = await nurse.record(baby, 'milk-event', eventOf(milk, 'thaw'));
    await nurse.record(baby, 'feeding', feedingFrom(milk, '25'));
    expect(await flagsIn(nurse, baby)).toEqual([]);
    expect(await ward.db.selectFrom('milkContainers').selectAll().execute()).toMatchObject([
      {
        barcode: labelOf(milk).code,
        storage: 'thawed',
        expiresAt: addHours(thaw.occurredAt, 24),
        volumeMl: '35',
      },
    ]);
    const [relative] = (await nurse.chart(baby)).relatives;
    expect(relative.name).toBe(mother.name);
    expect(relative).not.toHaveProperty('allergies');
  });

  test("another mother's is refused, whoever the feeding says it belongs to", async ({ ward }) => {
    const [{ nurse, mother, baby, milk }, { milk: theirs }] = [
      await aFamilyWithMilk(ward),
      await aFamilyWithMilk(ward),
    ];
    const feedings = [
      feedingFrom(theirs, '10'),
      feedingFrom({ ...theirs, motherId: mother.id }, '10'),
      { ...feedingFrom(milk, '10'), label: labelOf(theirs) },
    ];
    for (const body of feedings)
      await expect(nurse.record(baby, 'feeding', body)).rejects.toMatchObject({ code: 'refused' });
    await expect(nurse.record(baby, 'milk-label', { ...theirs, motherId: mother.id })).rejects.toThrow(
      'Another container has this code',
    );
  });

  test('fed after its expiry is flagged, and no correction clears that or revives it', async ({ ward }) => {
    const { nurse, mother, baby, milk, label } = await aFamilyWithMilk(ward, {
      storage: 'refrigerated',
      expressedAt: addHours(NOW, -100),
    });
    const correcting = ({ id }) => ({
      correction: { of: id, reason: 'Slip', enteredInError: false },
      documentedAt: ward.clock.now(),
    });
    await nurse.record(mother, 'milk-label', { ...milk, expressedAt: NOW }, correcting(label));
    const feeding = await nurse.record(baby, 'feeding', feedingFrom(milk, '10'));
    await nurse.record(baby, 'feeding', feeding.body, {
      ...correcting(feeding),
      occurredAt: addHours(NOW, -5),
    });
    expect(await flagsIn(nurse, baby)).toEqual(['milk-expired', 'milk-expired']);
  });

  test.for([
    { minutesAgo: 20, expectedFlags: [] },
    { minutesAgo: 5, expectedFlags: ['milk-expired'] },
    { minutesAgo: 90, expectedFlags: ['milk-expired'] },
  ])(
    'that expired 10 min ago and was scanned $minutesAgo min ago is charted with $expectedFlags',
    async ({ minutesAgo, expectedFlags }, { ward }) => {
      const { nurse, baby, milk } = await aFamilyWithMilk(ward, { expressedAt: addMinutes(NOW, -250) });
      const checkedAt = addMinutes(NOW, -minutesAgo);
      await nurse.record(baby, 'feeding', { ...feedingFrom(milk, '10'), checkedAt });
      expect(await flagsIn(nurse, baby)).toEqual(expectedFlags);
    },
  );

  test('fed offline is clean though the rest was discarded before the feeding arrived', async ({ ward }) => {
    const { nurse, baby, milk } = await aFamilyWithMilk(ward);
    ward.clock.advanceMinutes(300);
    await nurse.record(baby, 'milk-event', eventOf(milk, 'discard'));
    await nurse.record(baby, 'feeding', feedingFrom(milk, '10'), { occurredAt: addHours(NOW, 1) });
    expect(await flagsIn(nurse, baby)).toEqual([]);
  });

  test('cannot be labelled as expressed in the future', async ({ ward }) => {
    await expect(aFamilyWithMilk(ward, { expressedAt: addHours(NOW, 1) })).rejects.toThrow(
      'none of it in the future',
    );
  });
});

test('a pairing is charted from either side, and refused with any other band', async ({ ward }) => {
  const [{ nurse, mother, baby }, other] = [await aFamilyWithMilk(ward), await admitFamily(ward, 'Osei')];
  const pair = (patient, relative, wearer = relative) =>
    nurse.record(patient, 'pairing', { relativeId: relative.id, relativeBand: bandOf(wearer) });
  await pair(baby, mother);
  await pair(mother, baby);
  for (const wrong of [
    [baby, other.mother],
    [mother, other.baby],
    [baby, mother, other.mother],
  ]) {
    await expect(pair(...wrong)).rejects.toMatchObject({ code: 'refused' });
  }
});

describe('linking by bands', () => {
  const link = (ward, baby, mother, rest = {}) =>
    ward.as('maternityCharge').call(linkMother, {
      patientId: baby.id,
      infantBand: bandOf(baby),
      motherBand: bandOf(mother),
      replaces: null,
      ...rest,
    });

  test("checks the mother's latest vitals against the limits after a birth", async ({ ward }) => {
    const baby = await ward.admit({ unit: 'maternity', birthDate: '2027-02-08' });
    const mother = await ward.admit({ unit: 'maternity', birthDate: '1990-01-01' });
    await ward.as('maternityNurse').record(mother, 'vitals', { systolic: 165, diastolic: 95 });
    await link(ward, baby, mother);
    const { alerts } = await ward.as('maternityNurse').call(getAlerts, {});
    expect(alerts).toMatchObject([{ patientId: mother.id, type: 'blood-pressure', priority: 'critical' }]);
  });

  test('finds a mother on another unit by a scan, but not by a typed code', async ({ ward }) => {
    const [baby, mother] = [
      await ward.admit({ unit: 'maternity', birthDate: '2027-02-08' }),
      await ward.admit({ birthDate: '1990-01-01' }),
    ];
    const motherBand = { method: 'typed', code: mother.wristbandCode, reason: 'Damaged' };
    await expect(link(ward, baby, mother, { motherBand })).rejects.toThrow('it must be scanned');
    await link(ward, baby, mother);
    expect((await ward.as('maternityNurse').chart(baby)).patient.motherId).toBe(mother.id);
  });

  test("refuses a twin as the mother, and another baby's band", async ({ ward }) => {
    const { mother, babies } = await aFamilyWithMilk(ward);
    await expect(link(ward, babies[0], babies[1])).rejects.toThrow('By their ages');
    await expect(link(ward, babies[0], mother, { infantBand: bandOf(babies[1]) })).rejects.toThrow(
      "not this patient's",
    );
  });

  test('replaces a wrong link with a reason, and flags what an offline phone fed under it', async ({
    ward,
  }) => {
    const { nurse, mother: wrong, milk } = await aFamilyWithMilk(ward);
    const right = await ward.admit({ birthDate: '1990-01-01' });
    const baby = await ward.admit({ unit: 'maternity', birthDate: '2027-02-08' });
    await link(ward, baby, wrong);
    await expect(link(ward, baby, right)).rejects.toMatchObject({ code: 'conflict' });
    await link(ward, baby, right, { replaces: { motherId: wrong.id, reason: 'Wrong mother' } });
    await nurse.record(baby, 'feeding', feedingFrom(milk, '10'));
    expect(await flagsIn(nurse, baby)).toEqual(['former-mother']);
    expect((await nurse.chart(baby)).milkRecords).toEqual([]);
  });

  test("cannot overrule the hospital's link", async ({ ward }) => {
    const { baby, mother: other } = await admitFamily(ward, 'Osei');
    const mother = await ward.admit({ externalId: 'mom', birthDate: '1990-01-01' });
    await ward.run((ctx) => linkHospitalMother(ctx, ward.facility.id, baby, 'mom'));
    await expect(
      link(ward, baby, other, { replaces: { motherId: mother.id, reason: 'Wrong' } }),
    ).rejects.toThrow("hospital's record");
  });
});

test.for([
  ['feeding', ({ milk }) => feedingFrom(milk, '10')],
  ['milk-label', ({ mother }) => someMilk(mother.id)],
  ['pairing', ({ mother }) => ({ relativeId: mother.id, relativeBand: bandOf(mother) })],
])("a %s without the baby's band is refused", async ([kind, buildBody], { ward }) => {
  const family = await aFamilyWithMilk(ward);
  await expect(family.nurse.record(family.baby, kind, buildBody(family), { band: null })).rejects.toThrow(
    'No wristband was scanned',
  );
});
