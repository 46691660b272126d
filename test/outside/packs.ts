import { readPackCode } from '@bedside/clinical/barcodes';
import { type DoseCheck, isCaution, lookUpCode, matchPack, rightOf } from '@bedside/clinical/medications';
import { aSituation, tryDose } from '../support/doses.ts';
import { aProduct, packCode } from '../support/drugs.ts';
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
  const [product, code] = [aProduct(order.drugName, { barcodes: [String(row.ndc)] }), packCode(String(row.ndc))];
  const scan = (packs: number, dose?: string) =>
    tryDose(order, { products: [product] }, { codes: Array(Math.ceil(packs)).fill(code), dose });

  const [fewest = 0, most = fewest] = String(row.form_val_disp).split('-').map(Number.parseFloat);
  const tenfold = Number((Number(dosing.high) * 10).toPrecision(12));
  // One large vial may hold ten doses, and is right as long as only one is drawn from it.
  const passesTenfold = [scan(most * 10), scan(most * 10, String(tenfold))].some(
    (check) => !obstacle(check) && Number(check.dose?.value) > Number(dosing.high),
  );
  return { row, order, product, code, obstacle: obstacle(scan(fewest)), passesTenfold };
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
  const packs = products.map((one) => ({ ...one, drug: drugOf(one.row), scanned: lookUpCode(one.code, situation) }));
  const pairs = packs.flatMap((own) => packs.filter(({ drug }) => drug !== own.drug).map((other) => ({ own, other })));
  const passed = pairs.filter(({ own, other }) => matchPack(other.scanned, own.order, situation));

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
      count: passed.length,
      of: pairs.length,
      target: { atMost: 0 },
      notes: commonest(passed.map(({ own, other }) => `${other.order.drugName} for ${own.order.drugName}`), 80),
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
