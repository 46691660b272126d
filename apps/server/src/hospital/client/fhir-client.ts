import type { ExtractResource, Resource, ResourceType } from '@medplum/fhirtypes';
import { z } from 'zod';
import { referencedId } from '../points-at.ts';
import { HospitalFailure } from './failure.ts';
import type { FhirRequest, Session } from './session.ts';

const PAGE_SIZE = '200';
const MAX_PAGES = 500;
const MAX_RESULTS = 20_000;

/** Longer than R4's 64 characters, as Epic's are. It cannot hold anything that would change a URL's path. */
const idSchema = z.string().regex(/^(?!\.+$)[\w.-]{1,256}$/);

const resourceSchema = z.looseObject({ resourceType: z.string(), id: idSchema });
const failedOutcomeSchema = z.object({
  resourceType: z.literal('OperationOutcome'),
  issue: z
    .array(z.object({ severity: z.string() }))
    .refine((issues) => issues.some(({ severity }) => severity === 'error' || severity === 'fatal')),
});
const pageSchema = z.object({
  resourceType: z.literal('Bundle'),
  total: z.number().optional(),
  link: z.array(z.object({ relation: z.string(), url: z.string() })).default([]),
  entry: z.array(z.object({ resource: z.looseObject({}).optional() })).default([]),
});

export type Stored<Type extends ResourceType> = ExtractResource<Type> & { id: string };

/** An undefined value is left out, and each value of a list repeats its name. */
export type SearchParams = Record<string, string | string[] | undefined>;

export interface SearchOptions {
  /** Sends the parameters in the body, since a URL ends up in logs. */
  isPrivate?: boolean;
  /** For a search that is run again soon, and so can bear a result that moves between its pages. */
  mayShift?: boolean;
}

export function isResourceId(id: unknown): id is string {
  return idSchema.safeParse(id).success;
}

/** The value of a token parameter, with FHIR's separators escaped. */
export function token(system: string, value: string): string {
  return [system, value].map((part) => part.replace(/[\\$,|]/g, '\\$&')).join('|');
}

export function toQuery(params: SearchParams): URLSearchParams {
  return new URLSearchParams(
    Object.entries(params).flatMap(([name, values = []]) =>
      [values].flat().map((value): [string, string] => [name, value]),
    ),
  );
}

function incomplete(code: string, message: string): HospitalFailure {
  return new HospitalFailure(code, message, { isPassing: true });
}

export function notFhir(): HospitalFailure {
  return incomplete('not-fhir', "The hospital's reply was not the FHIR that Bedside asked for.");
}

/** FHIR's REST interactions. Every request ends when `signal` does. */
export class FhirClient {
  readonly session: Session;
  readonly #signal: AbortSignal;

  constructor(session: Session, signal: AbortSignal) {
    this.session = session;
    this.#signal = signal;
  }

  async get(url: string, what: string): Promise<unknown> {
    return (await this.session.send({ method: 'GET', url, what }, this.#signal)).body;
  }

  async read<Type extends ResourceType>(type: Type, id: string): Promise<Stored<Type>> {
    if (!isResourceId(id))
      throw new HospitalFailure('bad-reference', `The hospital gave an invalid ${type} id.`);
    const { data: resource } = resourceSchema.safeParse(await this.get(`${type}/${id}`, `a read of ${type}`));
    if (resource?.resourceType !== type) throw notFhir();
    return resource as unknown as Stored<Type>;
  }

  /** The matches on every page, or a failure: never a part of them. */
  async search<Type extends ResourceType>(
    type: Type,
    params: SearchParams,
    options?: SearchOptions,
  ): Promise<ExtractResource<Type>[]> {
    return ofType(type, await this.searchWithIncludes(type, params, options));
  }

  async searchWithIncludes(
    type: ResourceType,
    params: SearchParams,
    { isPrivate, mayShift }: SearchOptions = {},
  ): Promise<Resource[]> {
    const query = toQuery({ _count: PAGE_SIZE, ...params });
    const what = `a search of ${type}`;
    let request: FhirRequest = isPrivate
      ? { method: 'POST', url: `${type}/_search`, body: query, what }
      : { method: 'GET', url: `${type}?${query.toString()}`, what };
    const found: object[] = [];
    const totals = new Set<number>();

    for (let pages = 0; pages < MAX_PAGES && found.length <= MAX_RESULTS; pages++) {
      const { data: page } = pageSchema.safeParse((await this.session.send(request, this.#signal)).body);
      if (!page) throw notFhir();
      for (const { resource } of page.entry) {
        if (
          resource?.resourceType === 'OperationOutcome' &&
          failedOutcomeSchema.safeParse(resource).success
        ) {
          throw incomplete('partial', `The hospital could not finish ${what}.`);
        }
        if (resource) found.push(resource);
      }
      // With pages counted by offset, a result that leaves page one makes page two skip another.
      if (page.total !== undefined && totals.add(page.total).size > 1 && !mayShift) {
        throw incomplete('shifted', `The hospital's results changed during ${what}.`);
      }
      const next = page.link.find(({ relation }) => relation === 'next');
      if (!next) return found as Resource[];
      const from = new URL(isPrivate ? type : request.url, this.session.base);
      request = { method: 'GET', url: new URL(next.url, from).href, what };
    }
    throw new HospitalFailure('too-many', `The hospital gave more results for ${what} than Bedside reads.`);
  }

  /** Gives the new id, where the reply's body or Location holds one. */
  async create(resource: Resource, unlessFound?: SearchParams): Promise<string | undefined> {
    const url = resource.resourceType;
    const headers = unlessFound && { 'if-none-exist': toQuery(unlessFound).toString() };
    const request: FhirRequest = { method: 'POST', url, headers, body: resource, what: 'this record' };
    const reply = await this.session.send(request, this.#signal);
    const { data: created } = resourceSchema.safeParse(reply.body);
    if (created?.resourceType === url) return created.id;
    return referencedId(url, { reference: reply.headers.get('location') ?? '' });
  }

  /** Replaces `current`, unless someone else has changed it since it was read. */
  async update(current: Stored<ResourceType>, next: Resource): Promise<void> {
    const { resourceType, id, meta } = current;
    const headers = meta?.versionId ? { 'if-match': `W/"${meta.versionId}"` } : undefined;
    await this.session.send(
      {
        method: 'PUT',
        url: `${resourceType}/${id}`,
        headers,
        body: { ...next, id },
        what: 'this correction',
      },
      this.#signal,
    );
  }
}

export function ofType<Type extends ResourceType>(
  type: Type,
  resources: Resource[],
): ExtractResource<Type>[] {
  return resources.filter((resource): resource is ExtractResource<Type> => resource.resourceType === type);
}
