import { enterLabOrder } from '@bedside/contract/specimens';
import { submitFact } from '@bedside/contract/records';
import { expect, vi } from 'vitest';
import { markedPatient, PATIENT_DATA } from '../support/marked-patient.ts';
import { aFact, bandOf } from '../support/samples.ts';
import { type Api, METRICS_TOKEN, routeCases, test } from './api-fixture.ts';

const { name, mrn } = markedPatient;

function sendMarkedFact({ send, staff, objects: { patient } }: Api) {
  const fact = aFact(
    'help-call',
    { note: `${name} ${mrn}` },
    { patientId: patient.id, band: bandOf(patient) },
  );
  return send(staff.charge, submitFact, { fact });
}

test('accepted and refused requests leave no patient data in the log or the metrics', async ({ api }) => {
  for (const routeCase of routeCases) {
    for (const user of [null, ...api.outsiders['another unit'].users, api.getPermittedUser(routeCase)])
      await api.sendCase(user, routeCase);
    await api.snapshot.restore();
  }
  await api.send(api.staff.charge, enterLabOrder, { patientId: mrn, priority: name });
  await fetch(`${api.ward.url}/api/${mrn}?name=${name}`);
  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  const metrics = await (await fetch(`${api.ward.url}/metrics`, { headers })).text();
  expect(metrics).toContain('route="/api/records"');
  expect(metrics + api.logLines.join('')).not.toMatch(PATIENT_DATA);
});

test('a database error that quotes the failing row is logged without it', async ({ api }) => {
  await api.snapshot.alterEveryTable('add constraint reject_writes check (false) not valid');
  const response = await sendMarkedFact(api);
  await api.snapshot.alterEveryTable('drop constraint reject_writes');
  expect(response.status).toBe(500);
  expect(api.logLines.join('')).toContain('"code":"23514"');
  expect(response.body + api.logLines.join('')).not.toMatch(PATIENT_DATA);
});

test('a refusal that cannot be audited is logged, and exposes no database error', async ({ api }) => {
  await api.snapshot.alterEveryTable('add constraint reject_writes check (false) not valid');
  const response = await api.send(api.staff.admin, enterLabOrder, { patientId: api.objects.patientId });
  await api.snapshot.alterEveryTable('drop constraint reject_writes');
  expect(JSON.parse(response.body)).toEqual({ code: 'not-permitted', message: 'Not permitted' });
  expect(api.logLines.join('')).toContain('"code":"23514"');
});

test('an exception whose message and cause name the patient is logged without them', async ({ api }) => {
  const error = new RangeError(`${name}\n    at ${mrn}`, { cause: markedPatient });
  vi.spyOn(api.ward.clock, 'now').mockImplementationOnce(() => {
    throw error;
  });
  const response = await sendMarkedFact(api);
  expect(response.status).toBe(500);
  expect(api.logLines.join('')).toContain('RangeError');
  expect(response.body + api.logLines.join('')).not.toMatch(PATIENT_DATA);
});

test('pushes for an alert and an urgent message contain no patient data or id', async ({ api }) => {
  await sendMarkedFact(api);
  await api.ward.server.sweep();
  const { received } = api.objects.gateway;
  expect(received.map(({ title }) => title)).toEqual(
    expect.arrayContaining(['Critical alert', 'Urgent message']),
  );
  expect(JSON.stringify(received)).not.toMatch(PATIENT_DATA);
  expect(JSON.stringify(received)).not.toContain(api.objects.patientId);
});
