import type { Allergy, Patient } from '@bedside/clinical/patients';
import type { AllergyIntolerance } from '@medplum/fhirtypes';
import { z } from 'zod';

const MAX_TEXT = 200;

/** SNOMED CT: no known allergy, and no known drug allergy. */
const NONE_KNOWN_CODES = ['716186003', '160244002', '409137002'];
const NONE_KNOWN_WORDS = /^(nk[dm]?a|no known (drug |medication )?allerg(y|ies))$/i;

/** These say nothing about drugs: patient not asked, and no known food, environmental or latex allergy. */
const SILENT_CODES = ['1631000175102', '429625007', '428607008', '716184000', '1003774007'];
const SILENT_WORDS =
  /^((patient )?not (asked|assessed|on file)|no known (food|environmental|latex) allerg(y|ies))$/i;

const concept = z.object({
  text: z.string().trim().optional(),
  coding: z
    .array(z.object({ code: z.string().optional(), display: z.string().trim().optional() }))
    .default([]),
});
type Concept = z.infer<typeof concept>;

const entrySchema = z.object({
  code: concept.optional(),
  clinicalStatus: concept.optional(),
  verificationStatus: concept.optional(),
  category: z.array(z.string()).default([]),
  reaction: z
    .array(z.object({ substance: concept.optional(), manifestation: z.array(concept).default([]) }))
    .default([]),
});
type Entry = z.infer<typeof entrySchema>;

/** It resolves to no drug, so every dose shows "Not checked" until the hospital mends the entry. */
const UNREADABLE: Allergy = {
  substance: 'Unreadable entry in the hospital record',
  category: 'unknown',
  reaction: null,
};

function hasCode(coded: Concept | undefined, codes: string[]): boolean {
  return coded?.coding.some(({ code = '' }) => codes.includes(code)) ?? false;
}

function wordsOf(coded: Concept | undefined): string[] {
  return [coded?.text, coded?.coding.find(({ display }) => display)?.display].flatMap((words) => words || []);
}

/** Keeps every name that adds something, since the free text may be "Antibiotic" where the code says which. */
function substanceOf({ code, reaction }: Entry): string | undefined {
  const [first, ...others] = [code, ...reaction.map(({ substance }) => substance)]
    .flatMap(wordsOf)
    .map((name) => name.replace(/ \((substance|product|finding|disorder|organism)\)$/, ''))
    .filter((name, index, all) => !all.slice(0, index).join().toLowerCase().includes(name.toLowerCase()));
  return others.length > 0 ? `${first} (${others.join(', ')})` : first;
}

function categoryOf({ category }: Entry): Allergy['category'] {
  if (category.includes('medication') || category.includes('biologic')) return 'medication';
  return (['food', 'environment'] as const).find((kind) => category.includes(kind)) ?? 'unknown';
}

function toAllergies(entry: Entry): Allergy[] {
  const substance = substanceOf(entry);
  if (!substance) return [UNREADABLE];
  const signs = entry.reaction.flatMap(({ manifestation }) =>
    manifestation.flatMap((sign) => wordsOf(sign)[0] ?? []),
  );
  const reaction = [...new Set(signs)].join(', ').slice(0, MAX_TEXT).trim() || null;
  const allergy = { substance: substance.slice(0, MAX_TEXT).trim(), category: categoryOf(entry), reaction };
  // What was cut off may have named a drug.
  return substance.length > MAX_TEXT ? [allergy, UNREADABLE] : [allergy];
}

function readEntry(resource: AllergyIntolerance): Allergy[] | 'none-known' {
  const { data: entry } = entrySchema.safeParse(resource);
  if (!entry) return [UNREADABLE];
  if (hasCode(entry.verificationStatus, ['refuted', 'entered-in-error'])) return [];
  if (hasCode(entry.clinicalStatus, ['resolved'])) return [];

  const words = wordsOf(entry.code);
  const says = (codes: string[], phrase: RegExp): boolean =>
    hasCode(entry.code, codes) || (words.length > 0 && words.every((each) => phrase.test(each)));
  if (says(SILENT_CODES, SILENT_WORDS)) return [];
  if (!says(NONE_KNOWN_CODES, NONE_KNOWN_WORDS)) return toAllergies(entry);
  return hasCode(entry.clinicalStatus, ['inactive']) ? [] : 'none-known';
}

/** Reads all of one patient's entries. An empty list means that nobody has asked, not that there are none. */
export function readAllergies(
  resources: readonly AllergyIntolerance[],
): Pick<Patient, 'allergyStatus' | 'allergies'> {
  const entries = resources.map(readEntry);
  const listed = entries.filter((entry) => entry !== 'none-known').flat();
  const allergies = [...new Map(listed.map((allergy) => [JSON.stringify(allergy), allergy]))]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([, allergy]) => allergy);
  if (allergies.length > 0) return { allergyStatus: 'listed', allergies };
  return { allergyStatus: entries.includes('none-known') ? 'none-known' : 'not-assessed', allergies };
}
