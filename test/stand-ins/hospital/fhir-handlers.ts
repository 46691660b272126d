import { badRequest, getStatus, notFound } from '@medplum/core';
import { FhirRouter, type HttpMethod, makeSimpleRequest } from '@medplum/fhir-router';
import type { Bundle, MedicationRequest, OperationOutcome, Resource, ResourceType } from '@medplum/fhirtypes';
import { http, HttpResponse } from 'msw';
import { fhirProblems } from '../../support/fhir.ts';
import { type Behaviour, capabilityStatement, searchParamsOf } from './behaviours.ts';
import type { Repository } from './repository.ts';

type Params = { type: ResourceType; id: string };

const router = new FhirRouter();

function reply(body: Resource, status = 200, headers: Record<string, string> = {}) {
  return new HttpResponse(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/fhir+json', ...headers },
  });
}

export function fhirHandlers(base: string, behaviour: Behaviour, repository: Repository, pageSize: number) {
  const route = async (
    method: HttpMethod,
    path: string,
    body?: Resource,
    headers?: Record<string, string>,
  ) => {
    const [outcome, resource] = await router.handleRequest(
      { ...makeSimpleRequest(method, path, body), headers },
      repository,
    );
    return { status: getStatus(outcome), resource: resource ?? outcome };
  };

  const includedMedications = async ({ entry = [] }: Bundle) => {
    const named = entry.map(({ resource }) => (resource as MedicationRequest).medicationReference?.reference);
    const found = await Promise.all(
      [...new Set(named)].flatMap((path) =>
        typeof path === 'string' && path.startsWith('Medication/') ? route('GET', path) : [],
      ),
    );
    return found.flatMap(({ status, resource }) =>
      status === 200 ? { resource, search: { mode: 'include' as const } } : [],
    );
  };

  const search = async (type: ResourceType, query: URLSearchParams) => {
    const offered = searchParamsOf(behaviour, type);
    if (offered.length === 0) return reply(notFound, 404);
    const unknown = [...query.keys()].find(
      (name) => ![...offered, '_count', '_offset', '_include'].includes(name),
    );
    if (unknown) return reply(badRequest(`Unknown search parameter: ${unknown}`), 400);
    if (behaviour.isPerPatient && !query.has('patient') && !query.has('identifier')) {
      return reply(badRequest('A search must name a patient'), 400);
    }
    const count = Math.min(pageSize, Number(query.get('_count') ?? pageSize));
    query.set('_count', String(count));
    const { status, resource } = await route('GET', `${type}?${query}`);
    if (resource.resourceType !== 'Bundle') return reply(resource, status);

    if (behaviour.hasInclude && query.has('_include'))
      resource.entry?.push(...(await includedMedications(resource)));
    const offset = Number(query.get('_offset')) + count;
    query.set('_offset', String(offset));
    const url = `${behaviour.nextLinks === 'absolute' ? `${base}/` : ''}${type}?${query}`;
    return reply(
      offset < (resource.total ?? 0) ? { ...resource, link: [{ relation: 'next', url }] } : resource,
    );
  };

  const objectionTo = (sent: Resource): OperationOutcome | undefined => {
    const [problem = behaviour.objection?.(sent)] = fhirProblems(sent);
    return problem ? badRequest(problem, problem.split(':')[0]) : undefined;
  };

  return [
    http.get(`${base}/metadata`, () => reply(capabilityStatement(behaviour))),

    http.get<Params>(`${base}/:type`, ({ params, request }) =>
      search(params.type, new URL(request.url).searchParams),
    ),

    http.get<Params>(`${base}/:type/:id`, async ({ params }) => {
      const { status, resource } = await route('GET', `${params.type}/${params.id}`);
      return reply(resource, status);
    }),

    http.post<Params>(`${base}/:type/_search`, async ({ params, request }) =>
      search(params.type, new URLSearchParams(await request.text())),
    ),

    http.post<Params, Resource>(`${base}/:type`, async ({ params: { type }, request }) => {
      if (!behaviour.creates.includes(type)) return reply(badRequest('Create is not supported'), 405);
      const sent = await request.json();
      const objection = objectionTo(sent);
      if (objection) return reply(objection, 422);
      const condition = behaviour.hasConditionalCreate && request.headers.get('if-none-exist');
      const kept = { ...(behaviour.stored?.(sent) ?? sent), id: undefined };
      const { status, resource } = await route(
        'POST',
        type,
        kept,
        condition ? { 'if-none-exist': condition } : {},
      );
      const headers = { location: `${base}/${type}/${resource.id}/_history/${resource.meta?.versionId}` };
      return behaviour.answersCreateWithBody
        ? reply(resource, status, headers)
        : new HttpResponse(null, { status, headers });
    }),

    http.put<Params, Resource>(`${base}/:type/:id`, async ({ params: { type, id }, request }) => {
      if (!behaviour.updates.includes(type)) return reply(badRequest('Update is not supported'), 405);
      const version = request.headers.get('if-match');
      if (!version) return reply(badRequest('If-Match is required'), 428);
      const sent = await request.json();
      const objection = objectionTo(sent);
      if (objection) return reply(objection, 422);
      const { status, resource } = await route('PUT', `${type}/${id}`, sent, { 'if-match': version });
      return reply(resource, status);
    }),
  ];
}
