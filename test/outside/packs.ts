import { readPackCode } from '@bedside/clinical/barcodes';
import { compareDrugs } from '@bedside/clinical/drugs';
import { addUpPacks } from '@bedside/clinical/medications';
import { type Check, commonest } from './check.ts';
import { fromPrescription, MIMIC_III, readOutsideOrder, readTable } from './sources.ts';

/** The pharmacy dispensed these by volume or weight, so the row gives no number of packs. */
const NOT_A_COUNT = /^(m?l|mg|gm?|units?|million units|)$/i;
const OTHER_PACKS_TRIED = 25;

function isReplayable(row: Record<string, string>) {
  return (
    Number(row.ndc) > 0 &&
    readPackCode(String(row.ndc)).kind === 'pack' &&
    /\d/.test(String(row.prod_strength)) &&
    !NOT_A_COUNT.test(String(row.form_unit_disp)) &&
    [row.form_val_disp, row.dose_val_rx].every((number) => Number.parseFloat(String(number)) > 0)
  );
}

/** The order as the import reads it, with the packs that the pharmacy dispensed for its lowest dose. */
function toReplay(row: Record<string, string>) {
  const reading = readOutsideOrder(fromPrescription(row));
  if (reading.outcome !== 'ready') return [];
  const { drug, routes, drugName, phases } = reading.content;
  const dose = phases[0]?.dosing;
  if (dose?.kind !== 'amount') return [];
  const [fewest = 0, most = fewest] = String(row.form_val_disp).split('-').map(Number.parseFloat);
  const packs = (count: number) =>
    Array.from({ length: Math.ceil(count) }, () => ({ drug, isOrderedProduct: true }));
  const tenfold = Number(dose.high) * 10;
  const overdose = addUpPacks(packs(most * 10), drug, dose);
  return {
    ...{ row, drug, routes },
    label: `${drugName}: ${row.dose_val_rx} ${row.dose_unit_rx} as ${row.form_val_disp} ${row.form_unit_disp}`,
    result: addUpPacks(packs(fewest), drug, dose).result,
    // One large vial holds ten doses, and is right as long as only the ordered dose is drawn from it.
    passesTenfold: overdose.result === 'enough' && Number(overdose.dose) >= tenfold,
  };
}

export const checkPacks: Check = (folder) => {
  const source = 'MIMIC-III';
  const rows = readTable(folder, MIMIC_III).filter(isReplayable);
  const replays = rows.flatMap(toReplay);
  const counted = replays.filter(({ result }) => result !== 'unknown');
  const failed = counted.filter(({ result }) => result !== 'enough');
  return [
    {
      source,
      name: 'the right packs pass by arithmetic',
      count: counted.length - failed.length,
      of: counted.length + rows.length - replays.length,
      target: { atLeast: 0.95 },
      notes: [
        `${rows.length - replays.length} × waits for review`,
        ...commonest(
          failed.map(({ label, result }) => `${result}: ${label}`),
          25,
        ),
      ],
    },
    {
      source,
      name: 'need a typed dose, and are counted apart',
      count: replays.length - counted.length,
      of: rows.length,
      notes: commonest(
        replays
          .filter(({ result }) => result === 'unknown')
          .map(({ row }) => `${row.drug} ${row.prod_strength}, in ${row.dose_unit_rx}`),
        25,
      ),
    },
  ];
};
