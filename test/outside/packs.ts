import { normalisedCodes, readPackCode } from '@bedside/clinical/barcodes';
import { type DoseCheck, isCaution, lookUpCode, matchPack, rightOf } from '@bedside/clinical/medications';
import { aSituation, tryDose } from '../support/doses.ts';
import { aProduct } from '../support/drugs.ts';
import { anOrder, aPhase } from '../support/orders.ts';
import { type Check, commonest } from './check.ts';
import { fromPrescription, MIMIC_III, readOutsideOrder, readTable } from './sources.ts';

type Row = Record<string, string>;

/** The pharmacy dispensed these by volume or weight, so the row gives no number of packs. */
const NOT_A_COUNT = /^(m?l|mg|gm?|units?|million units|)$/i;

function isReplayable(row: Row) {
  return (
    Number(row.ndc) > 0 &&
    readPackCode(String(row.ndc)).kind === 'pack' &&
    /\d/.test(String(row.prod_strength)) &&
    !NOT_A_COUNT.test(String(row.form_unit_disp)) &&
    [row.form_val_disp, row.dose_val_rx].every((number) => Number.parseFloat(String(number)) > 0)
  );
}

/** What keeps the right drug or the right dose from passing, even with a reason. */
function obstacle({ findings }: DoseCheck) {
  return findings.find((finding) => ['drug', 'dose'].includes(rightOf(finding)) && !isCaution(finding))?.code;
}

/** Imports a row, and scans on the med pass what the pharmacy dispensed for it. */
function replay(row: Row) {
  const reading = readOutsideOrder(fromPrescription(row));
  const dosing = reading.outcome === 'ready' && reading.content.phases[0]?.dosing;
  if (!dosing || dosing.kind !== 'amount') return [];
  const order = anOrder({ ...reading.content, phases: [aPhase({ dosing })] });
  const product = aProduct(order.drugName, { barcodes: [String(row.ndc)] });
  // An 11-digit NDC may stand for several barcodes, and the table does not say which is on the pack.
  const code = String(normalisedCodes(String(row.ndc))[0]);
  const scan = (packs: number, dose?: string) =>
    tryDose(order, { products: [product] }, { codes: Array(Math.ceil(packs)).fill(code), dose });

  const [fewest = 0, most = fewest] = String(row.form_val_disp).split('-').map(Number.parseFloat);
  const tenfold = Number((Number(dosing.high) * 10).toPrecision(12));
  // One large vial may hold ten doses, and is right as long as only one is drawn from it.
  const passesTenfold = [scan(most * 10), scan(most * 10, String(tenfold))].some(
    (check) => !obstacle(check) && Number(check.dose?.value) > Number(dosing.high),
  );
  return { row, order, dosing, product, code, obstacle: obstacle(scan(fewest)), passesTenfold };
}

type Replay = Exclude<ReturnType<typeof replay>, never[]>;

/** Whether up to ten of one row's packs pass for another row's order, with its dose typed in and no reason given. */
function isGreen(own: Replay, other: Replay) {
  return Array.from({ length: 10 }, (_, extra) =>
    tryDose(
      own.order,
      { products: [own.product, other.product] },
      { codes: Array(extra + 1).fill(other.code), dose: own.dosing.low },
    ),
  ).some((check) => !obstacle(check) && check.findings.every(({ code }) => code !== 'other-concentration'));
}

/** Which rows are one drug, by the hospital's own codes and names and never by our reading of them. */
function groupDrugs(rows: Row[]) {
  const links = new Map<string, string>();
  const root = (key: string): string => (links.has(key) ? root(String(links.get(key))) : key);
  for (const { ndc, gsn, drug, drug_name_generic: generic } of rows) {
    for (const key of [gsn && `gsn ${gsn}`, drug?.toLowerCase(), generic?.toLowerCase()]) {
      if (key && root(key) !== root(String(ndc))) links.set(root(key), root(String(ndc)));
    }
  }
  return ({ ndc }: Row) => root(String(ndc));
}

export const checkPacks: Check = (folder) => {
  const source = 'MIMIC-III';
  const rows = readTable(folder, MIMIC_III).filter(isReplayable);
  const replays = rows.flatMap(replay);
  const typed = replays.filter((one) => one.obstacle === 'no-dose');
  const failed = replays.filter((one) => one.obstacle && one.obstacle !== 'no-dose');

  const drugOf = groupDrugs(rows);
  const products = [...new Map(replays.map((one) => [one.row.ndc, one])).values()];
  const situation = aSituation({ products: products.map(({ product }) => product) });
  const packs = products.map((one) => ({
    ...one,
    drug: drugOf(one.row),
    scanned: lookUpCode(one.code, situation),
  }));
  const pairs = packs.flatMap((own) =>
    packs.filter(({ drug }) => drug !== own.drug).map((other) => ({ own, other })),
  );
  const passed = pairs.filter(
    ({ own, other }) => matchPack(other.scanned, own.order, situation) && isGreen(own, other),
  );
  const firstWord = ({ row }: Replay) => row.drug?.toLowerCase().split(' ')[0];
  const [namesakes, strangers] = [true, false].map((isAlike) =>
    passed
      .filter(({ own, other }) => (firstWord(own) === firstWord(other)) === isAlike)
      .map(({ own, other }) => `${other.order.drugName} for ${own.order.drugName}`),
  ) as [string[], string[]];

  return [
    {
      source,
      name: 'the right packs pass by arithmetic',
      count: replays.length - typed.length - failed.length,
      of: rows.length - typed.length,
      target: { atLeast: 0.95 },
      notes: [
        `${rows.length - replays.length} × the order waits for review`,
        ...commonest(failed.map((one) => `${one.obstacle}: ${one.order.drugName}`)),
      ],
    },
    { source, name: 'need a typed dose, and are counted apart', count: typed.length, of: rows.length },
    {
      source,
      name: "another drug's pack passes, for every pair of products",
      count: strangers.length,
      of: pairs.length,
      target: { atMost: 0 },
      notes: commonest(strangers),
    },
    {
      source,
      name: 'another product of the same drug passes',
      count: namesakes.length,
      of: pairs.length,
      notes: commonest(namesakes, 30),
    },
    {
      source,
      name: 'ten times the highest dose passes, scanned or typed',
      count: replays.filter(({ passesTenfold }) => passesTenfold).length,
      of: replays.length,
      target: { atMost: 0 },
    },
  ];
};
