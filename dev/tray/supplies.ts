import type { Patient } from '@bedside/clinical/patients';
import { addDays, type Day } from '@bedside/clinical/time';
import type { Context } from '@bedside/server/context';
import { selectPatients } from '@bedside/server/features/patients/queries';
import { inventedPatients } from '../hospital/patients.ts';
import { gtinOf, stock, type StockKey } from '../hospital/pharmacy.ts';

export interface Supply {
  kind: string;
  name: string;
  /** What a scanner reads from it. */
  code: string;
  symbology: 'code128' | 'gs1-datamatrix' | 'qrcode';
}

export interface Shelf {
  title: string;
  story: string;
  supplies: Supply[];
}

function pack(key: StockKey, expires: Day, kind = 'Pack'): Supply {
  const code = `01${gtinOf(key)}17${expires.slice(2).replaceAll('-', '')}10A17`;
  return { kind, name: stock[key], code, symbology: 'gs1-datamatrix' };
}

/** Read afresh each time, so that bands, labels and badges made in the app turn up too. */
export async function listShelves(ctx: Context): Promise<Shelf[]> {
  const [patients, tubes, milk, staff] = await Promise.all([
    selectPatients(ctx).where('dischargedAt', 'is', null).orderBy('admittedAt').execute(),
    ctx.db.selectFrom('labOrders').selectAll().orderBy('test').execute(),
    ctx.db.selectFrom('milkContainers').selectAll().orderBy('expressedAt').execute(),
    ctx.db.selectFrom('users').selectAll().orderBy('displayName').execute(),
  ]);
  const today = ctx.now.slice(0, 10);
  const nextYear = addDays(today, 365);
  const place = ({ mrn }: Patient): number =>
    inventedPatients.findIndex((known) => known.mrn === mrn) + 1 || patients.length + 1;

  const bedside = (patient: Patient): Shelf => {
    const { story = '', orders = [] } = inventedPatients.find(({ mrn }) => mrn === patient.mrn) ?? {};
    return {
      title: `${patient.room} · ${patient.name}`,
      story,
      supplies: [
        { kind: 'Wristband', name: patient.name, code: patient.wristbandCode, symbology: 'code128' },
        ...orders.map(({ drug }) => pack(drug, nextYear)),
        ...tubes
          .filter(({ patientId }) => patientId === patient.id)
          .map((tube): Supply => ({
            kind: 'Tube',
            name: tube.test,
            code: tube.labelBarcode,
            symbology: 'code128',
          })),
        ...milk
          .filter(({ motherId }) => motherId === patient.id)
          .map(({ volumeMl, storage, barcode }): Supply => ({
            kind: 'Milk',
            name: `${volumeMl} mL, ${storage}`,
            code: barcode,
            symbology: 'qrcode',
          })),
      ],
    };
  };

  const badges = staff.flatMap(({ displayName: name, badgeBarcode: code }): Supply[] =>
    code ? [{ kind: 'Badge', name, code, symbology: 'code128' }] : [],
  );
  const wrongPacks = [
    pack('metformin', nextYear, 'Wrong drug'),
    pack('metoprololExtended', nextYear, 'Wrong release'),
    pack('lisinopril', addDays(today, -40), 'Expired'),
  ];
  return patients
    .sort((a, b) => place(a) - place(b))
    .map(bedside)
    .toSpliced(1, 0, {
      title: 'Packs that must stop you',
      story: 'Try them on Rosa Alvarez.',
      supplies: wrongPacks,
    })
    .toSpliced(4, 0, {
      title: 'Staff badges',
      story: 'To witness a dose, or to unlock an idle phone.',
      supplies: badges,
    });
}
