import type { Clock } from '@bedside/server/context';
import { allOk, created, matchesSearchRequest, type SearchRequest, type WithId } from '@medplum/core';
import { MemoryRepository } from '@medplum/fhir-router';
import type { Bundle, Reference, Resource } from '@medplum/fhirtypes';

function keysOf(resource: Resource): string[] {
  const { subject, patient, identifier } = resource as {
    subject?: Reference;
    patient?: Reference;
    identifier?: unknown;
  };
  const tokens = Array.isArray(identifier)
    ? identifier.map(({ system, value }) => `identifier=${system}|${value}`)
    : [];
  const about = `patient=${String((subject ?? patient)?.reference).replace('Patient/', '')}`;
  return ['', about, ...tokens].map((key) => `${resource.resourceType}?${key}`);
}

/** Medplum's repository, on the test's clock, and indexed so that it keeps up with a thousand beds. */
export class Repository extends MemoryRepository {
  readonly #clock: Clock;
  readonly #index = new Map<string, Map<string, WithId<Resource>>>();
  readonly #searchLagMs: number;
  readonly #searchableAtMs = new Map<string, number>();

  constructor(clock: Clock, searchLagMs = 0) {
    super();
    this.#clock = clock;
    this.#searchLagMs = searchLagMs;
  }

  all(type: string): WithId<Resource>[] {
    return [...(this.#index.get(`${type}?`)?.values() ?? [])];
  }

  /** `lastUpdated` can be set back, as a slow transaction does. */
  store<T extends Resource>(resource: T, lastUpdated = this.#clock.now()): Promise<WithId<T>> {
    const id = resource.id ?? this.generateId();
    const versionId = String(Number(this.#unindex(resource.resourceType, id)?.meta?.versionId ?? 0) + 1);
    const stored = JSON.parse(
      JSON.stringify({ ...resource, id, meta: { ...resource.meta, versionId, lastUpdated } }),
    );
    for (const key of keysOf(stored))
      this.#index.set(key, (this.#index.get(key) ?? new Map()).set(id, stored));
    return this.withSeeding(() => super.createResource<T>(stored, undefined, true));
  }

  override createResource<T extends Resource>(resource: T): Promise<WithId<T>> {
    const id = resource.id ?? this.generateId();
    if (this.#searchLagMs > 0)
      this.#searchableAtMs.set(id, Date.parse(this.#clock.now()) + this.#searchLagMs);
    return this.store({ ...resource, id });
  }

  override deleteResource(type: string, id: string): Promise<void> {
    this.#unindex(type, id);
    return super.deleteResource(type, id);
  }

  override async conditionalCreate<T extends Resource>(resource: T, condition: SearchRequest<T>) {
    const [existing] = this.#matches(condition);
    return existing
      ? { resource: existing, outcome: allOk }
      : { resource: await this.store(resource), outcome: created };
  }

  override async search<T extends Resource>(request: SearchRequest<T>): Promise<Bundle<WithId<T>>> {
    const { offset = 0, count = Infinity } = request;
    const nowMs = Date.parse(this.#clock.now());
    const matches = this.#matches(request).filter(({ id }) => (this.#searchableAtMs.get(id) ?? 0) <= nowMs);
    const entry = matches.slice(offset, offset + count).map((resource) => ({ resource }));
    return { resourceType: 'Bundle', type: 'searchset', total: matches.length, entry };
  }

  #matches<T extends Resource>({ resourceType, filters = [] }: SearchRequest<T>): WithId<T>[] {
    const indexed = ['patient', 'identifier'].flatMap((name) =>
      filters.filter(({ code }) => code === name),
    )[0];
    const since = filters.find(({ code }) => code === '_lastUpdated');
    const rest = {
      resourceType,
      filters: filters.filter((filter) => filter !== indexed && filter !== since),
    };
    const key = indexed
      ? `${indexed.code}=${indexed.value.replace(/^Patient\//, '').replace(/\\(.)/g, '$1')}`
      : '';
    return [...(this.#index.get(`${resourceType}?${key}`)?.values() ?? [])].filter(
      (each) => (each.meta?.lastUpdated ?? '') >= (since?.value ?? '') && matchesSearchRequest(each, rest),
    ) as WithId<T>[];
  }

  #unindex(type: string, id: string): Resource | undefined {
    const before = this.#index.get(`${type}?`)?.get(id);
    for (const key of before ? keysOf(before) : []) this.#index.get(key)?.delete(id);
    return before;
  }
}
