import { randomUUID } from 'node:crypto';
import type { Patient } from '@bedside/clinical/patients';
import type { Fact, FactBodies, FactKind } from '@bedside/clinical/records';
import { shiftAt } from '@bedside/clinical/time';
import { type Endpoint, type InputOf, type OutputOf, toHttpRequest } from '@bedside/contract/endpoint';
import { getChart } from '@bedside/contract/patients';
import { submitFact } from '@bedside/contract/records';
import { type Context, transact } from '@bedside/server/context';
import { loadPlans, lockAssignments } from '@bedside/server/features/assignments/plans';
import { publishShift } from '@bedside/server/features/assignments/publish';
import { loadFacility } from '@bedside/server/features/facility/queries';
import { admitPatient } from '@bedside/server/features/patients/stays';
import { startSession } from '@bedside/server/features/sign-in/sessions';
import { createLog } from '@bedside/server/log';
import { createServer, type ServerDeps } from '@bedside/server/server';
import { MovableClock } from '../stand-ins/clock.ts';
import { startIdentityProvider } from '../stand-ins/identity-provider.ts';
import { accounts, setUpFacility, type UnitKey, type Who } from '../stand-ins/invented-facility.ts';
import { publisher } from '../stand-ins/publisher.ts';
import { freePort } from './ports.ts';
import { aFact, aPatient, bandOf, NOW } from './samples.ts';
import { acquireDatabase } from './ward-database.ts';

/** The real server, listening, on a database of its own that holds the invented facility and no patients. */
export async function startWard(overrides: Partial<ServerDeps> = {}) {
  const database = await acquireDatabase();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = new MovableClock(NOW);
  const identityProvider = await startIdentityProvider(url, accounts);
  const deps = {
    databaseUrl: database.url,
    serverSecret: randomUUID(),
    publicUrl: url,
    licencePublicKey: publisher.publicKey,
    clock,
    log: createLog('error'),
    ...overrides,
  };

  const listen = async () => {
    const started = await createServer(deps);
    await started.http.listen({ host: '127.0.0.1', port });
    return started;
  };
  let server = await listen();
  const run = <Result>(work: (ctx: Context) => Promise<Result>) => transact(server.services, work);
  const facility = await run((ctx) => setUpFacility(ctx, identityProvider.settings));

  const signIns = new Map();
  /** Signs someone in without the browser, and again whenever the clock has been moved far. */
  const tokensOf = async (who: Who): ReturnType<typeof startSession> => {
    const nowMs = Date.parse(clock.now());
    if (!(Math.abs(nowMs - signIns.get(who)?.atMs) < 600_000)) {
      signIns.set(who, { atMs: nowMs, tokens: run((ctx) => startSession(ctx, facility.userIds[who])) });
    }
    return signIns.get(who).tokens;
  };

  /** One person's use of the API. An error reply rejects, with its `status`, `code` and `message`. */
  const as = (who: Who) => {
    const call = async <E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<OutputOf<E>> => {
      const tokens = await tokensOf(who);
      const token = endpoint.path === submitFact.path ? tokens.upload_grant : tokens.access_token;
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const reply = await server.http.inject({ ...toHttpRequest(endpoint, input), headers });
      if (reply.statusCode >= 400)
        throw Object.assign(new Error(), { status: reply.statusCode }, reply.json());
      return reply.json();
    };
    /** Charts a fact now, under a scan of the patient's band, and returns it. */
    const record = async <Kind extends FactKind>(
      patient: Patient | null,
      kind: Kind,
      body: FactBodies[Kind],
      rest: Partial<Fact> = {},
    ) => {
      const envelope = {
        patientId: patient?.id ?? null,
        band: patient && bandOf(patient),
        occurredAt: clock.now(),
      };
      const fact = aFact(kind, body, { ...envelope, ...rest });
      await call(submitFact, { fact: fact as Fact });
      return fact;
    };
    return { call, record, chart: (patient: Patient) => call(getChart, { patientId: patient.id }) };
  };

  /** Adds one assignment to this shift's published plan, with the unit's charge nurse on duty. */
  const assign = ({ id: patientId, unitId }: Patient, who: Who) =>
    run(async (ctx) => {
      const shift = { unitId, ...shiftAt(ctx.now, await loadFacility(ctx, facility.id)) };
      const userId = facility.userIds[who];
      const chargeUserId =
        facility.userIds[unitId === facility.unitIds.maternity ? 'maternityCharge' : 'charge'];
      await lockAssignments(ctx, unitId);
      const { nurseIds = [], assignments = [] } = (await loadPlans(ctx, shift)).published ?? {};
      const plan = {
        chargeUserId,
        nurseIds: [...new Set([...nurseIds, userId])],
        assignments: [...assignments.filter((other) => other.patientId !== patientId), { patientId, userId }],
      };
      await publishShift(ctx, shift, plan, chargeUserId);
    });

  /** Admits a patient by hand at `admittedAt`, and assigns them for this shift unless `nurse` is null. */
  const admit = async (wanted: Partial<Patient> & { unit?: UnitKey; nurse?: Who | null } = {}) => {
    const {
      unit = 'medical',
      nurse = unit === 'medical' ? 'nurse' : 'maternityNurse',
      admittedAt = clock.now(),
    } = wanted;
    const { externalId, mrn, name, birthDate, sex, wristbandCode, allergyStatus, allergies, motherId, room } =
      aPatient(wanted);
    const details = {
      externalId,
      mrn,
      name,
      birthDate,
      sex,
      wristbandCode,
      allergyStatus,
      allergies,
      motherId,
    };
    const stay = { unitId: facility.unitIds[unit], room, admittedAt, externalId: null };
    const patient = await run((ctx) => admitPatient({ ...ctx, now: admittedAt }, facility.id, details, stay));
    if (nurse) await assign(patient, nurse);
    return patient;
  };

  const stop = async () => {
    const closing = server.close();
    server.http.server.closeAllConnections();
    await closing;
  };

  return {
    url,
    deps,
    clock,
    facility,
    run,
    tokensOf,
    as,
    admit,
    assign,
    get server() {
      return server;
    },
    get db() {
      return server.services.db;
    },
    auditTrail: () =>
      server.services.db.selectFrom('auditEvents').selectAll().orderBy('receivedAt').execute(),
    /** Stops the server, does something while it is down, and starts a new one at the same address. */
    restart: async (meanwhile?: () => unknown) => {
      await stop();
      await meanwhile?.();
      server = await listen();
    },
    close: async () => {
      identityProvider.close();
      await stop();
      await database.release();
    },
  };
}

export type Ward = Awaited<ReturnType<typeof startWard>>;
