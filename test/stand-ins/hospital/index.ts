import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { LinkForm } from '@bedside/contract/hospital-link';
import type { Clock } from '@bedside/server/context';
import { systemClock } from '@bedside/server/services';
import type { WithId } from '@medplum/core';
import type { ExtractResource, Resource, ResourceType } from '@medplum/fhirtypes';
import { getResponse } from 'msw';
import { listen } from '../../support/ports.ts';
import { type Behaviour, type BehaviourName, behaviours } from './behaviours.ts';
import { fhirHandlers } from './fhir-handlers.ts';
import { oauthHandlers, type Registration } from './oauth.ts';
import { Repository } from './repository.ts';
import { systems, wardLocations } from './resources.ts';

const REQUESTS_KEPT = 5000;

export interface HospitalOptions {
  behaviour?: BehaviourName;
  /** Departures from that behaviour. */
  quirks?: Partial<Behaviour>;
  clock?: Clock;
  pageSize?: number;
  /** Where Bedside publishes its public key. Signed assertions need it. */
  keysUrl?: string;
}

/** Answers in the hospital's place. `proceed` lets the hospital act first, and null drops the connection. */
export type Fault = (proceed: () => Promise<Response>) => Response | null | Promise<Response | null>;

export const faults = {
  status:
    (status: number, headers?: Record<string, string>): Fault =>
    () =>
      new Response(null, { status, headers }),
  dropRequest: (() => null) satisfies Fault,
  loseReply: ((proceed) => proceed().then(() => null)) satisfies Fault,
};

async function toRequest(origin: string, incoming: IncomingMessage): Promise<Request> {
  const headers = incoming.headers as Record<string, string>;
  return new Request(origin + incoming.url, {
    method: incoming.method,
    headers,
    body: (await text(incoming)) || null,
  });
}

/** A FHIR R4 server on a loopback port, which validates what it is sent. It starts with two empty wards. */
export async function startHospital(options: HospitalOptions = {}) {
  const { clock = systemClock, pageSize = 20, keysUrl } = options;
  const behaviour: Behaviour = { ...behaviours[options.behaviour ?? 'full'], ...options.quirks };
  const client: Registration = { clientId: 'bedside', clientSecret: randomUUID(), keysUrl };
  const repository = new Repository(clock, behaviour.searchLagMs);
  const server = createServer();
  const origin = await listen(server);
  const url = `${origin}/fhir`;
  const oauth = oauthHandlers(origin, behaviour, client, clock);
  const handlers = [...oauth.handlers, ...fhirHandlers(url, behaviour, repository, pageSize)];
  const injected = new Set<{ when: RegExp; fault: Fault; times: number }>();
  const requests: string[] = [];

  const answer = async (incoming: IncomingMessage) => {
    const line = `${incoming.method} ${decodeURIComponent(incoming.url ?? '').replace('/fhir/', '')}`;
    if (requests.push(line) > 2 * REQUESTS_KEPT) requests.splice(0, REQUESTS_KEPT);
    const request = await toRequest(origin, incoming);
    const proceed = async () => (await getResponse(handlers, request)) ?? new Response(null, { status: 404 });
    const match = [...injected].findLast(({ when, times }) => times > 0 && when.test(line));
    if (match) match.times -= 1;
    return match ? match.fault(proceed) : proceed();
  };
  server.on('request', async (incoming, outgoing) => {
    const response = await answer(incoming).catch(() => new Response(null, { status: 500 }));
    if (!response) return outgoing.destroy();
    const date = new Date(clock.now()).toUTCString();
    outgoing
      .writeHead(response.status, { date, ...Object.fromEntries(response.headers) })
      .end(await response.text());
  });

  const put = (...resources: Resource[]) =>
    Promise.all(resources.map((resource) => repository.store(resource)));
  await put(...wardLocations);

  const linkForm: LinkForm = {
    version: 0,
    interfaceUrl: url,
    authMethod: behaviour.auth,
    tokenUrl: oauth.tokenUrl,
    clientId: client.clientId,
    clientSecret: client.clientSecret,
    scope: '',
    mrnSystem: systems.mrn,
    bandSystem: systems.band,
    tubeSystem: systems.tube,
    staffSystem: '',
  };

  return {
    url,
    /** What an administrator enters to link to it, and what `saveLinkSettings` takes. */
    linkForm,
    behaviour,
    client,
    /** The latest, such as "GET MedicationRequest?patient=…". */
    requests,
    /** Creates or replaces resources as the hospital's own staff would, without validation. */
    put,
    putBackdated: (resource: Resource, lastUpdated: string) => repository.store(resource, lastUpdated),
    remove: ({ resourceType, id = '' }: Resource) => repository.deleteResource(resourceType, id),
    all: <Type extends ResourceType>(type: Type) => repository.all(type) as WithId<ExtractResource<Type>>[],
    /** Injects a fault into requests whose line matches, ahead of earlier ones. Returns its remover. */
    fail: (when: RegExp, fault: Fault, times = Infinity) => {
      const injection = { when, fault, times };
      injected.add(injection);
      return () => void injected.delete(injection);
    },
    revokeTokens: oauth.revokeTokens,
    close: () => server.close().closeAllConnections(),
  };
}

export type StandInHospital = Awaited<ReturnType<typeof startHospital>>;
