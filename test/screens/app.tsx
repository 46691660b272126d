import { randomUUID } from 'node:crypto';
import type { Patient } from '@bedside/clinical/patients';
import type { Fact } from '@bedside/clinical/records';
import { digestBadge, type Role } from '@bedside/clinical/staff';
import { addHours } from '@bedside/clinical/time';
import type { Endpoint, OutputOf } from '@bedside/contract/endpoint';
import { type Chart, getChart, getWorkingSet, type WorkingSet } from '@bedside/contract/patients';
import { type ProblemCode, problemStatus, SERVER_TIME_HEADER } from '@bedside/contract/problem';
import { submitFact } from '@bedside/contract/records';
import { getStaff } from '@bedside/contract/staff';
import { act, render, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { createApp } from '../../apps/mobile/src/app';
import type { ScanListener } from '../../apps/mobile/src/scanning/scan-router';
import { Vault } from '../../apps/mobile/src/sync/vault';
import { MemoryDisk, noCipher } from '../stand-ins/memory-disk.ts';
import { aPatient, NOW, sampleFacility, sampleUnit } from '../support/samples.ts';
import { waitForFrame } from './device';

export const SERVER_URL = 'https://facility.test';

/** Canned replies and faults in the facility server's place. It holds no rules and no state. */
export const cannedServer = setupServer(
  http.all('*', () => problem('not-found', 'No reply is canned for this.')),
);
beforeAll(() => cannedServer.listen());
afterEach(() => cannedServer.resetHandlers());
afterAll(() => cannedServer.close());

export const json = (body: unknown, status = 200) =>
  HttpResponse.json(body, { status, headers: { [SERVER_TIME_HEADER]: NOW } });
export const problem = (code: ProblemCode, message: string) => json({ code, message }, problemStatus[code]);
export const unreachable = () => HttpResponse.error();
export const neverRespond = () => new Promise<never>(() => undefined);

/** Cans the reply to an endpoint. The newest one wins. */
export function reply<E extends Endpoint>(
  endpoint: E,
  answer: (input) => OutputOf<E> | Response | Promise<OutputOf<E>>,
) {
  const route = endpoint.method === 'GET' ? http.get : http.post;
  cannedServer.use(
    route(SERVER_URL + endpoint.path, async ({ request, params }) => {
      const fields =
        endpoint.method === 'POST'
          ? await request.json()
          : Object.fromEntries(new URL(request.url).searchParams);
      const output = await answer({ ...params, ...fields });
      return output instanceof Response ? output : json(output);
    }),
  );
}

function aStaffMember(displayName: string, badge: string) {
  const badgeDigest = digestBadge(badge, sampleFacility.id);
  return {
    id: randomUUID(),
    displayName,
    role: 'nurse' as Role,
    active: true,
    unitIds: [sampleUnit.id],
    badgeDigest,
    badge,
  };
}

export const me = aStaffMember('Amara Okafor', 'STAFF-48213');
export const colleague = aStaffMember('Ben Castillo', 'STAFF-51907');

export const tokens = {
  access_token: 'access',
  expires_in: 900,
  refresh_token: 'refresh',
  upload_grant: 'upload',
  session_expires_at: '2399-01-01T00:00:00.000Z',
  user: me,
};

/** Every section that is not given is an empty list. */
export function aChart(patient: Patient = aPatient(), given: Partial<Chart> = {}): Chart {
  const sections = Object.fromEntries(Object.keys(getChart.output.shape).map((section) => [section, []]));
  return { ...sections, readAt: NOW, patient, ...given } as Chart;
}

interface Situation {
  charts?: Chart[];
  role?: Role;
  isSignedIn?: boolean;
  workingSet?: Partial<WorkingSet>;
}

/** Starts the whole app, signed in as `me` with the given patients assigned, and waits for its first screen. */
export async function openApp({
  charts = [],
  role = 'nurse',
  isSignedIn = true,
  workingSet,
}: Situation = {}) {
  const census = charts.map(({ patient }) => patient);
  const assignedPatientIds = census.map(({ id }) => id);
  const facts: Fact[] = [];
  reply(getWorkingSet, () => ({
    readAt: NOW,
    facility: sampleFacility,
    me: { ...me, role },
    units: [sampleUnit],
    census,
    assignedPatientIds,
    charts,
    ...workingSet,
  }));
  reply(getStaff, () => ({ stamp: sampleFacility.id, staff: [{ ...me, role }, colleague] }));
  reply(
    getChart,
    ({ patientId }) =>
      charts.find(({ patient }) => patient.id === patientId) ?? problem('not-permitted', 'Not permitted'),
  );
  reply(submitFact, ({ fact }) => {
    facts.push(fact);
    return { receivedAt: NOW };
  });

  const disk = new MemoryDisk();
  const vault = new Vault(disk, noCipher);
  if (isSignedIn)
    await vault.write({
      'sign-in': { tokens, refreshAt: addHours(NOW, 1) },
      'clock-offset': Date.parse(NOW) - Date.now(),
    });
  let report: ScanListener;
  const scanner = (listener: ScanListener) => {
    report = listener;
    return () => undefined;
  };
  const reportScan = async (scan: Parameters<ScanListener>[0]) => {
    await act(async () => report(scan));
    // A screen that the scan opened is complete in its second frame.
    await waitForFrame();
  };
  const App = createApp({
    openVault: async () => vault,
    newId: randomUUID,
    setup: { serverUrl: SERVER_URL, facilityCode: '' },
    scanners: [scanner],
  });
  await render(<App />);
  await screen.findAllByRole(isSignedIn ? 'tab' : 'button', { includeHiddenElements: true });

  return {
    disk,
    /** The facts of one kind that have reached the server. */
    sent: (kind: Fact['kind']) => facts.filter((fact) => fact.kind === kind),
    scan: (code: string) => reportScan({ method: 'scanner', code }),
    typeCode: (code: string) => reportScan({ method: 'typed', code, reason: 'Damaged label' }),
  };
}
