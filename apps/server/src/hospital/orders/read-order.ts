import { findProduct } from '@bedside/clinical/barcodes';
import { isHighAlert, type ProductEntry } from '@bedside/clinical/drugs';
import type { Facility } from '@bedside/clinical/facility';
import {
  attempt,
  type Draft,
  type OrderContent,
  orderContentSchema,
  type Spelling,
  spellingKindSchema,
  type Step,
  toDraft,
  toPlan,
  Uncertain,
  writeFrequency,
} from '@bedside/clinical/orders';
import { policy } from '@bedside/clinical/policy';
import type { Cause } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { MedicationRequest } from '@medplum/fhirtypes';
import { type DosageSetting, readDosages, timedValidity } from './dosages.ts';
import { type DrugSetting, readOrderedDrug } from './ordered-drug.ts';
import { type Request, requestSchema, spellingOf, standingSchema } from './request.ts';
import { causeToSkip, requireWardOrder } from './standing.ts';
import { toInstant } from './timing.ts';
import { writeInstructions, writeOriginal, writeUnreadable } from './transcribe.ts';

export interface ReadingSetting extends DrugSetting, Pick<Facility, 'zone' | 'wardTimes'> {
  spellings: Spelling[];
  /** The start of an order that carries no date at all. */
  firstSeenAt: Instant;
  isFromEarlierStay?: boolean;
}

export type OrderReading =
  | { outcome: 'ready' | 'review'; content: OrderContent; product: ProductEntry | null }
  | { outcome: 'skipped'; cause: Cause; content: Pick<OrderContent, 'drugName' | 'drug'> };

/** Words that stand for "look elsewhere", which mean something else on every order. */
const PLACEHOLDER = /^\W*(\d*|other|misc\w*|none|unknown|route|user[- ]specified|custom|(see|per) .*)\W*$/i;

function unknownSpellings(steps: Step[]): Draft['unknown'] {
  const unknown: Draft['unknown'] = {};
  for (const kind of spellingKindSchema.options) {
    const { quoted } = steps[0]?.sig.find(({ doubt }) => doubt === `unknown-${kind}`) ?? {};
    if (quoted && steps.length === 1 && quoted.length <= 100 && !PLACEHOLDER.test(quoted))
      unknown[kind] = quoted;
  }
  return unknown;
}

function isStat({ priority, dosageInstruction = [] }: Request): boolean {
  const timings = dosageInstruction.flatMap(({ timing, text }) => [
    spellingOf(timing?.code),
    text?.split(/[.;\n] /)[0],
  ]);
  return priority === 'stat' || timings.some((words) => /\bstat\b/i.test(words ?? ''));
}

function readDirections(
  request: Request,
  unread: OrderContent,
  setting: ReadingSetting,
): Partial<OrderContent> {
  const { drug, drugName } = unread;
  const orderedAt = toInstant(timedValidity(request).start ?? request.authoredOn, 'start', setting.zone.name);
  const dosageSetting: DosageSetting = {
    ...setting,
    drug,
    drugName,
    orderedAt: orderedAt ?? setting.firstSeenAt,
  };
  const steps = readDosages(request, dosageSetting);
  const instructions = writeInstructions(
    request,
    steps.flatMap(({ sig }) => sig),
    drugName,
  );
  const plan = attempt(() => {
    if (setting.isFromEarlierStay) throw new Uncertain('earlier-stay');
    requireWardOrder(request);
    return toPlan(steps, dosageSetting);
  });
  const cause = unread.review ?? (plan instanceof Uncertain ? plan.review : plan);
  if ('phases' in cause) return { ...cause, instructions, frequency: writeFrequency(cause.phases) };
  const { routes, maxPerDay, ...draft } = toDraft(steps, dosageSetting);
  return {
    routes,
    maxPerDay,
    instructions,
    review: { ...cause, draft: { ...draft, unknown: unknownSpellings(steps) } },
  };
}

function readRequest(request: Request, unread: OrderContent, setting: ReadingSetting): OrderContent {
  const codes =
    request.identifier?.flatMap(({ value = '' }) => (/^.{1,100}$/.test(value) ? value : [])) ?? [];
  const transcribed = {
    ...unread,
    labelCodes: codes.slice(0, 20),
    isStat: isStat(request),
    originalText: writeOriginal(request, unread.drugName, setting.zone.name),
  };
  const read = attempt(() => {
    // What a hospital can send may lie outside what an order can hold, such as a dose every minute.
    const { data } = orderContentSchema.safeParse({
      ...transcribed,
      ...readDirections(request, unread, setting),
    });
    if (!data) throw new Uncertain('out-of-bounds');
    return data;
  });
  return read instanceof Uncertain ? { ...transcribed, review: unread.review ?? read.review } : read;
}

/** Makes an order of a MedicationRequest. Whatever it holds, this neither throws nor guesses. */
export function readOrder(resource: MedicationRequest, setting: ReadingSetting): OrderReading {
  const { data: request, error } = requestSchema.safeParse(resource);
  const { name, drug, codes, entry, doubt } = readOrderedDrug(resource, request, setting);
  const ordered = {
    drugName: name || 'Unnamed drug',
    drug,
    review: doubt ? new Uncertain(doubt).review : null,
  };
  const cause = causeToSkip(standingSchema.parse(resource));
  if (cause) return { outcome: 'skipped', cause, content: ordered };

  const unread: OrderContent = {
    ...ordered,
    ndcBarcode: codes[0] ?? null,
    labelCodes: [],
    routes: [],
    frequency: '',
    phases: [],
    maxPerDay: null,
    windowMinutes: policy.medications.windowMinutes,
    status: resource.status === 'on-hold' ? 'on-hold' : 'active',
    isStat: resource.priority === 'stat',
    highAlert: false,
    instructions: null,
    originalText: '',
  };
  const content = request
    ? readRequest(request, unread, setting)
    : {
        ...unread,
        originalText: writeUnreadable(resource, ordered.drugName),
        review: ordered.review ?? new Uncertain('malformed', error.issues[0]?.path.join('.')).review,
      };
  const { products, terms } = setting.formulary;
  const flagged = codes[0] ? findProduct(codes[0], products)?.highAlert : null;
  const highAlert = isHighAlert({ ...drug, routes: content.routes, highAlert: flagged }, terms);
  return {
    outcome: content.review ? 'review' : 'ready',
    content: { ...content, highAlert },
    product: doubt ? null : entry,
  };
}
