import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { convert } from '@bedside/clinical/amounts';
import { compareDrugs, type Drug, hasKnownStrength, readAllergen, readDrug } from '@bedside/clinical/drugs';
import Papa from 'papaparse';
import { type Check, commonest, type Measure } from './check.ts';
import { loadOrders, MIMIC_III, readOutsideOrder, readTable } from './sources.ts';

function measure<Item>(
  source: string,
  name: string,
  items: Item[],
  fault: (item: Item) => string | false,
): Measure {
  const faults = items.map(fault).filter((found) => found !== false);
  const count = items.length - faults.length;
  return { source, name, count, of: items.length, target: { atLeast: 0.95 }, notes: commonest(faults) };
}

const contentsOf = ({ ingredients }: Drug) =>
  ingredients
    .map(({ name }) => name)
    .sort()
    .join(' + ');

/** A mix's container, a kind of order or a device, which these sources list among their orders. */
const NAMES_NO_DRUG = /^(bag|vial|syringe|soln|amp|send|unnamed drug)\b/i;

async function ordersResolved(folder: string): Promise<Measure[]> {
  return (await loadOrders(folder)).map(({ source, requests, findMedication }) => {
    const orders = requests
      .filter(
        ({ medicationCodeableConcept, medicationReference }) =>
          medicationCodeableConcept ?? medicationReference,
      )
      .map((request) =>
        readOutsideOrder({ ...request, category: undefined, reportedBoolean: undefined }, findMedication),
      )
      .flatMap((read) =>
        'content' in read && !NAMES_NO_DRUG.test(read.content.drugName) ? [read.content] : [],
      );
    const name = 'orders that name a drug and resolve to all their ingredients';
    return measure(source, name, orders, ({ drug, drugName }) => !drug.isFullyResolved && drugName);
  });
}

interface Concept {
  Name: string;
  TTY: string;
  NDCs?: string[];
}

function rxNormDrugs(folder: string): Concept[] {
  const concepts = new Map<string, Concept>();
  const directory = path.join(folder, 'drugs/rxnorm-2025');
  for (const file of readdirSync(directory)) {
    JSON.parse(gunzipSync(readFileSync(path.join(directory, file))).toString(), (_, value) => {
      if (value?.TTY === 'SCD' || value?.TTY === 'SBD') concepts.set(value.Name, value);
      return value;
    });
  }
  return [...concepts.values()];
}

/** The table has one name for each of these mixtures and kinds, where RxNorm lists every part. */
const MIXTURE =
  /vaccine|electrolytes|amino acids|emulsion|ringers|tears|pancrelipase|complex|vitamin|^insulin$/;
const isComparable = (drug: Drug) => drug.isFullyResolved && !MIXTURE.test(contentsOf(drug));

const generic = (name: string) => name.replace(/ \[.*/, '');

function againstRxNorm(folder: string): Measure[] {
  const concepts = rxNormDrugs(folder);
  const older = readTable(folder, 'drugs/rxnorm-names/rxcui-names.tsv.gz').map(({ name }) => String(name));
  const branded = [...concepts.map(({ Name }) => Name), ...older].filter(
    (name) => /\d.*\]$/.test(name) && !name.includes('{'),
  );
  const brands = [...Map.groupBy(branded, (name) => name.replace(/.*\[|\]/g, '').toLowerCase())];
  const drugs = concepts
    .filter(({ TTY }) => TTY === 'SCD')
    .map(({ Name }) => ({ name: Name, drug: readDrug(Name) }))
    .filter(({ drug }) => drug.isFullyResolved);
  const byNdc = new Map(concepts.flatMap(({ Name, NDCs = [] }) => NDCs.map((ndc) => [ndc, generic(Name)])));
  const coded = readTable(folder, MIMIC_III)
    .map(({ drug, ndc }) => ({
      name: String(drug),
      ours: readDrug(String(drug)),
      theirs: byNdc.get(String(ndc)) ?? '',
    }))
    .filter(({ ours, theirs }) => isComparable(ours) && theirs);
  const formOf = (name: string) => name.replace(/.*\d [A-Z/%]+ /, '');
  const pairs = [...Map.groupBy(drugs, ({ drug }) => contentsOf(drug)).values()].flatMap((kin) =>
    kin.flatMap((a) =>
      kin.filter((b) => isOtherKind(formOf(a.name), formOf(b.name))).map((b) => [a, b] as const),
    ),
  );

  return [
    measure(
      'RxNorm',
      'known brands with the same ingredients',
      brands.filter(([brand]) => isComparable(readDrug(brand))),
      ([brand, names]) => {
        const theirs = names.map((name) => contentsOf(readDrug(generic(name))));
        return !theirs.includes(contentsOf(readDrug(brand))) && `${brand} is ${names[0]}`;
      },
    ),
    measure(
      'RxNorm',
      'names of known drugs that give a strength',
      drugs,
      ({ name, drug }) => !hasKnownStrength(drug) && formOf(name),
    ),
    measure(
      'RxNorm',
      'of those strengths, the ones that are right',
      drugs.filter(({ drug }) => hasKnownStrength(drug)),
      ({ name, drug }) => {
        const wrong = name.split(' / ').find((part) => {
          const { strength } = drug.ingredients.find((one) => one.name === contentsOf(readDrug(part))) ?? {};
          const stated = /.* ([\d.]+) (?:MG|UNT|MEQ|MMOL)/.exec(part)?.[1];
          return (
            strength && Number(convert(strength.amount, 'mg') ?? strength.amount.value) !== Number(stated)
          );
        });
        return wrong !== undefined && name;
      },
    ),
    measure(
      'RxNorm',
      'pairs of another release or route that are told apart',
      pairs,
      ([a, b]) =>
        compareDrugs(a.drug, b.drug).result !== 'different' && `${formOf(b.name)} for ${formOf(a.name)}`,
    ),
    measure(
      'MIMIC-III',
      "resolved names with their NDC's ingredients in RxNorm",
      coded,
      ({ name, ours, theirs }) => contentsOf(ours) !== contentsOf(readDrug(theirs)) && `${name} is ${theirs}`,
    ),
  ];
}

function isOtherKind(a: string, b: string) {
  const kinds = [
    /Extended/,
    /Delayed/,
    /Inject|Syringe|Cartridge/,
    /Topical/,
    /Ophthalmic/,
    /Otic/,
    /Inhal/,
    /Transdermal/,
    /Rectal|Enema/,
  ];
  return kinds.some((kind) => kind.test(a) !== kind.test(b));
}

/** How an allergy list names a class, and how DrugCentral does. */
const CLASSES = {
  penicillin: /^Penicillin(s|-class)/,
  cephalosporins: /^Cephalosporin/,
  carbapenems: /^(Carbapenems|Penem Anti)/,
  sulfa: /^Sulfonamide Anti/,
  quinolones: /^Quinolone/,
  macrolides: /^Macrolide/,
  tetracyclines: /^Tetracycline/,
  aminoglycosides: /^Aminoglycoside/,
  azoles: /^Azole/,
  opioids: /^(Opioid Agonist|Analgesics, Opioid)$/,
  NSAIDs: /^Nonsteroidal Anti-inflammatory Drug/,
  'ACE inhibitors': /^Angiotensin.Converting Enzyme Inhibitor/i,
  ARBs: /^Angiotensin (2 Receptor|II Type 1 Receptor)/,
  'beta blockers': /^(beta-Adrenergic Blocker|Adrenergic beta-Antagonists)/,
  statins: /^(HMG-CoA|Hydroxymethylglutaryl-CoA) Reductase/,
  thiazides: /^Thiazide/,
  benzodiazepines: /^Benzodiazepines?$/,
  phenothiazines: /^Phenothiazine/,
  tricyclics: /^Tricyclic Antidepressant/,
  'local anesthetics': /Local Anesthetic$/,
  corticosteroids: /^(Corticosteroid|Glucocorticoids)$/,
  sulfonylureas: /^Sulfonylurea/,
  insulin: /^Insulin( Analog)?$/,
  heparin: /Heparin$/,
  PPIs: /^Proton Pump Inhibitor/,
};

/** DrugCentral has gaps, so only a class that it gives and the table lacks counts against the table. */
function againstDrugCentral(folder: string): Measure {
  const text = readFileSync(path.join(folder, 'drugs/drugcentral-classes-2016/pharm_class.tsv'), 'utf8');
  const rows = Papa.parse<{ DRUG_NAME: string; CLASS: string }>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
  const members = Object.entries(CLASSES).flatMap(([allergy, pattern]) =>
    [...new Set(rows.filter(({ CLASS }) => pattern.test(CLASS)).map(({ DRUG_NAME }) => DRUG_NAME))]
      .filter((name) => readDrug(name).isFullyResolved)
      .map((name) => ({ allergy, name })),
  );
  return measure('DrugCentral', 'known drugs in its allergy classes', members, ({ allergy, name }) => {
    const { classes } = readAllergen(allergy);
    return !readAllergen(name).classes.some((own) => classes.includes(own)) && `${name} among ${allergy}`;
  });
}

export const checkIngredients: Check = async (folder) => [
  ...(await ordersResolved(folder)),
  ...againstRxNorm(folder),
  againstDrugCentral(folder),
];
