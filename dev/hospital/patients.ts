import type { UnitKey, Who } from '../../test/stand-ins/invented-facility.ts';
import type { StockKey } from './pharmacy.ts';

export interface InventedOrder {
  drug: StockKey;
  /** "25 mg", or for an infusion "75 mL/h". */
  dose?: string;
  route?: string;
  /** How far from the start of the run its nearest dose falls. Without this it is due now. */
  inHours?: number;
  timesDaily?: 1 | 2 | 3 | 4 | 'once';
  asNeededFor?: string;
  /** With no dose, this is all that the order says. */
  note?: string;
}

export interface InventedPatient {
  name: string;
  sex: 'female' | 'male';
  ageDays: number;
  unit: UnitKey;
  room: string;
  nurse: Who | null;
  /** What there is to try with them. */
  story: string;
  /** Null where nobody has asked. */
  allergies: string[] | null;
  orders: InventedOrder[];
  /** The container of each test. */
  labs?: Record<string, string>;
  motherName?: string;
}

const years = (count: number): number => Math.round(count * 365.25);

const admitted: InventedPatient[] = [
  {
    name: 'Alvarez, Rosa',
    sex: 'female',
    ageDays: years(71.3),
    unit: 'medical',
    room: '412',
    nurse: 'nurse',
    story: 'A routine pass: five packs in any order, and one Confirm. Then three tubes.',
    allergies: [],
    orders: [
      { drug: 'lisinopril', dose: '10 mg' },
      { drug: 'metoprolol', dose: '25 mg', timesDaily: 2, note: 'Hold if pulse is under 60.' },
      { drug: 'atorvastatin', dose: '40 mg' },
      { drug: 'aspirin', dose: '81 mg' },
      { drug: 'furosemide', dose: '40 mg' },
    ],
    labs: {
      'Complete blood count': 'Lavender top',
      'Basic metabolic panel': 'Gold top',
      'Prothrombin time': 'Light blue top',
    },
  },
  {
    name: 'Brooks, Walter',
    sex: 'male',
    ageDays: years(64.7),
    unit: 'medical',
    room: '414',
    nurse: 'nurse',
    story:
      'Allergic to penicillin: Zosyn stops, and cefazolin needs a reason. Pantoprazole is late. Acetaminophen takes two tablets.',
    allergies: ['Penicillin'],
    orders: [
      { drug: 'zosyn', dose: '3.375 g', route: 'Intravenous', timesDaily: 4 },
      { drug: 'cefazolin', dose: '1 g', route: 'Intravenous', timesDaily: 'once' },
      { drug: 'pantoprazole', dose: '40 mg', inHours: -2 },
      { drug: 'acetaminophen', dose: '650 mg', timesDaily: 4 },
    ],
    labs: { 'Blood culture': 'Blood culture bottle' },
  },
  {
    name: 'Chen, Mei',
    sex: 'female',
    ageDays: years(58.1),
    unit: 'medical',
    room: '415',
    nurse: 'nurse',
    story:
      "Heparin and oxycodone need a witness: scan Ben's badge. The insulin order waits for the charge nurse.",
    allergies: ['Latex'],
    orders: [
      { drug: 'heparin', dose: '5000 units', route: 'Subcutaneous', timesDaily: 3 },
      { drug: 'oxycodone', dose: '5 mg', asNeededFor: 'Moderate pain' },
      { drug: 'saline', dose: '75 mL/h', route: 'Intravenous' },
      {
        drug: 'lispro',
        route: 'Subcutaneous',
        note: 'Sliding scale with meals: 151-200 2 units, 201-250 4 units, 251-300 6 units',
      },
    ],
  },
  {
    name: 'Dubois-Lefèvre, Henri',
    sex: 'male',
    ageDays: years(82.5),
    unit: 'medical',
    room: '417',
    nurse: 'nurse',
    story: 'Allergies were never assessed. Half a tablet, a patch, and a dose that needs his weight.',
    allergies: null,
    orders: [
      { drug: 'metoprolol', dose: '12.5 mg', timesDaily: 2 },
      { drug: 'nicotine', dose: '1 patch', route: 'Transdermal' },
      { drug: 'gentamicin', dose: '5 mg/kg', route: 'Intravenous', inHours: 0.5 },
      { drug: 'digoxin', dose: '0.125 mg', inHours: 4 },
    ],
  },
  {
    name: 'Johnson, Earl',
    sex: 'male',
    ageDays: years(77.9),
    unit: 'medical',
    room: '420',
    nurse: 'colleague',
    story: "Ben's patient, with a namesake next door.",
    allergies: ['Sulfa'],
    orders: [
      { drug: 'atorvastatin', dose: '40 mg', inHours: 3 },
      { drug: 'lisinopril', dose: '20 mg' },
      { drug: 'metformin', dose: '500 mg', timesDaily: 2 },
      { drug: 'metoprololExtended', dose: '25 mg' },
    ],
  },
  {
    name: 'Johnson, Edna',
    sex: 'female',
    ageDays: years(69.2),
    unit: 'medical',
    room: '421',
    nurse: null,
    story: 'Just admitted. The charge nurse has yet to assign her.',
    allergies: [],
    orders: [{ drug: 'acetaminophen', dose: '650 mg', asNeededFor: 'Fever' }],
  },
  {
    name: 'Nair, Priya',
    sex: 'female',
    ageDays: years(31.4),
    unit: 'maternity',
    room: '201',
    nurse: 'maternityNurse',
    story: "Dana's patient. Milk that you label for her appears here.",
    allergies: [],
    orders: [
      { drug: 'ibuprofen', dose: '600 mg', timesDaily: 4 },
      { drug: 'docusate', dose: '100 mg', timesDaily: 2 },
    ],
  },
  {
    name: 'Nair, Baby Girl',
    sex: 'female',
    ageDays: 1,
    unit: 'maternity',
    room: '201',
    nurse: 'maternityNurse',
    motherName: 'Nair, Priya',
    story: "Pair her with her mother, and then try the other mother's band.",
    allergies: [],
    orders: [{ drug: 'phytonadione', dose: '1 mg', route: 'Intramuscular', timesDaily: 'once' }],
    labs: { 'Total bilirubin': 'Green top' },
  },
  {
    name: 'Lindqvist, Sofia',
    sex: 'female',
    ageDays: years(35.8),
    unit: 'maternity',
    room: '204',
    nurse: 'maternityNurse',
    story: 'The mother of twins.',
    allergies: ['Codeine'],
    orders: [{ drug: 'ibuprofen', dose: '600 mg', timesDaily: 4, inHours: 2 }],
  },
  ...['A', 'B'].map((twin): InventedPatient => ({
    name: `Lindqvist, Baby Boy ${twin}`,
    sex: 'male',
    ageDays: 2,
    unit: 'maternity',
    room: '204',
    nurse: 'maternityNurse',
    motherName: 'Lindqvist, Sofia',
    story: 'Twins share milk, but never a band.',
    allergies: [],
    orders: [],
  })),
];

export const inventedPatients = admitted.map((patient, index) => ({
  ...patient,
  mrn: `${310_482 + index * 1_137}`,
}));
