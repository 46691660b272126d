import { expect, test } from 'vitest';
import { asNeeded, ofDrug, tryDose } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { stateOfRight } from './index.ts';

test.for([undefined, '  '])('an as-needed dose with the indication %j is incomplete', (indication) => {
  expect(tryDose(anOrder({ schedule: asNeeded() }), {}, { indication }).findings).toEqual([
    { code: 'no-indication' },
  ]);
});

test.for([
  ['ketorolac 30 mg/mL 1 mL vial', 'intramuscular', '30 mg'],
  ['lidocaine 10 mg/mL 1 mL vial', 'intradermal', '10 mg'],
  ['nicotine 21 mg/24 hr patch', 'topical', '1 patch'],
])('%s by the %s route needs a site', ([drugName, route, dose]) => {
  expect(tryDose(anOrder(ofDrug(drugName, dose, { routes: [route] }))).findings).toEqual([
    { code: 'no-site' },
  ]);
});

test('a blank reason does not override a caution', () => {
  expect(stateOfRight('time', [{ code: 'late' }], { late: '  ' })).toBe('needs-reason');
});
