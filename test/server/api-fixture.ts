import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Role } from '@bedside/clinical/staff';
import { type Endpoint, toHttpRequest } from '@bedside/contract/endpoint';
import { submitFact } from '@bedside/contract/records';
import { type TokenResponse, uploadSignOut } from '@bedside/contract/sign-in';
import { admitPatient } from '@bedside/server/features/patients/stays';
import { startSession } from '@bedside/server/features/sign-in/sessions';
import { createLog } from '@bedside/server/log';
import type { FacilityServer } from '@bedside/server/server';
import { test as base } from 'vitest';
import { setUpFacility } from '../stand-ins/invented-facility.ts';
import { aPatient, NOW } from '../support/samples.ts';
import { startWard, type Ward } from '../support/ward.ts';
import { adminRoutes } from './admin-routes.ts';
import { createSnapshot } from './database-snapshot.ts';
import { facilityRoutes } from './facility-routes.ts';
import { patientRoutes } from './patient-routes.ts';
import type { RouteCase } from './route-case.ts';
import { createWardObjects } from './ward-objects.ts';

export const routeCases = [...patientRoutes, ...facilityRoutes, ...adminRoutes];
export const METRICS_TOKEN = 'metrics-token';

export type Credentials = Pick<TokenResponse, 'access_token' | 'upload_grant'>;

/** Starts a ward with every optional route enabled, and collects the routes that Fastify registers. */
async function startObservedWard() {
  const registeredRoutes = new Set<string>();
  const logLines: string[] = [];
  const observeRoutes = (message: unknown) =>
    (message as { fastify: FacilityServer['http'] }).fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') registeredRoutes.add(`${String(method)} ${url}`);
    });
  subscribe('fastify.initialization', observeRoutes);
  const log = createLog('trace', { write: (line) => logLines.push(line) });
  const ward = await startWard({ log, metricsToken: METRICS_TOKEN, webRoot: import.meta.dirname });
  unsubscribe('fastify.initialization', observeRoutes);
  return { ward, registeredRoutes, logLines };
}

function createOtherFacility(ward: Ward) {
  return ward.run(async (ctx) => {
    const facility = await setUpFacility(
      ctx,
      { issuer: ward.url, clientId: 'id', clientSecret: 'secret' },
      'BIRCH',
    );
    const { mrn, name, birthDate, sex, wristbandCode, allergyStatus, allergies } = aPatient();
    const details = { mrn, name, birthDate, sex, wristbandCode, allergyStatus, allergies };
    const stay = { unitId: facility.unitIds.medical, room: '1', admittedAt: NOW, externalId: null };
    const patient = await admitPatient(
      ctx,
      facility.id,
      { ...details, externalId: null, motherId: null },
      stay,
    );
    return { ...facility, patient };
  });
}

async function startApi() {
  const { ward, registeredRoutes, logLines } = await startObservedWard();
  const otherUnitPatient = await ward.admit({ unit: 'maternity' });
  const otherFacility = await createOtherFacility(ward);
  const objects = await createWardObjects(ward);
  const signIn = (userId: string) => ward.run((ctx) => startSession(ctx, userId));
  const { userIds } = ward.facility;

  /** The marked patient's nurse and charge nurse, and the administrator of that facility. */
  const staff: Record<Role, TokenResponse> = {
    nurse: await signIn(userIds.nurse),
    charge: await signIn(userIds.charge),
    admin: await signIn(userIds.admin),
  };
  /** Users with no access to the marked patient, and a patient to whom their nurses do have access. */
  const outsiders = {
    'another unit': {
      patient: otherUnitPatient,
      users: await Promise.all([userIds.maternityNurse, userIds.maternityCharge].map(signIn)),
    },
    'another facility': {
      patient: otherFacility.patient,
      users: await Promise.all(
        [otherFacility.userIds.nurse, otherFacility.userIds.charge, otherFacility.userIds.admin].map(signIn),
      ),
    },
  };

  const send = async (
    credentials: Credentials | null,
    endpoint: Endpoint,
    input: Record<string, unknown>,
  ) => {
    const takesUploadGrant = endpoint === submitFact || endpoint === uploadSignOut;
    const token = takesUploadGrant ? credentials?.upload_grant : credentials?.access_token;
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const { statusCode, body } = await ward.server.http.inject({
      ...toHttpRequest(endpoint, input),
      headers,
    });
    return { status: statusCode, body };
  };
  const sendCase = (credentials: Credentials | null, { endpoint, createInput }: RouteCase) =>
    send(credentials, endpoint, createInput(objects));
  const getPermittedUser = ({ roles: [role = 'nurse'] }: RouteCase) => staff[role];

  const snapshot = await createSnapshot(ward.deps.databaseUrl);
  return {
    ward,
    objects,
    staff,
    outsiders,
    registeredRoutes,
    logLines,
    snapshot,
    send,
    sendCase,
    getPermittedUser,
  };
}

export type Api = Awaited<ReturnType<typeof startApi>>;

/** The tests of a file share one server. Its database is restored after each test. */
export const test = base.extend<{ sharedApi: Api; api: Api }>({
  sharedApi: [
    async ({}, provide) => {
      const api = await startApi();
      await provide(api);
      await api.snapshot.close();
      await api.ward.close();
    },
    { scope: 'file' },
  ],
  api: async ({ sharedApi }, provide) => {
    sharedApi.logLines.length = 0;
    await provide(sharedApi);
    await sharedApi.snapshot.restore();
  },
});
