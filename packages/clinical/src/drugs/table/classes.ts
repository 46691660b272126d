/**
 * This folder is a model-written table, which no pharmacist has validated.
 *
 * In the ingredient files, "# a, b" gives the allergy classes of the entries below it, and a bare "#"
 * gives them none. Entries are parted by ";", and read "name: brands and other spellings". Capitals in
 * a name are its tall-man letters.
 */

const OPIOID_FAMILIES = [
  'morphine-like opioids',
  'fentanyl-like opioids',
  'methadone-like opioids',
  'tramadol-like opioids',
];
const BETA_LACTAMS = ['penicillins', 'cephalosporins', 'carbapenems'];
const ANTICOAGULANTS = [
  'heparins',
  'coumarins',
  'factor Xa inhibitors',
  'thrombin inhibitors',
  'pentasaccharides',
];

/** An allergy to one class of a family is a caution for the others. */
export const RELATED_CLASSES = [BETA_LACTAMS, [...OPIOID_FAMILIES, 'antidiarrheal opioids']];

/** Each group shares one active molecule, as its salts, isomers, prodrugs or metabolites. */
export const SAME_MOIETY_GROUPS = [
  ['theophylline', 'aminophylline'],
  ['diphenhydramine', 'dimenhydrinate'],
  ['hydroxyzine', 'cetirizine', 'levocetirizine'],
  ['azathioprine', 'mercaptopurine'],
  ['risperidone', 'paliperidone'],
  ['fluorouracil', 'capecitabine'],
  ['aprepitant', 'fosaprepitant'],
  ['modafinil', 'armodafinil'],
];

export const HIGH_ALERT_CLASSES = new Set(['insulins', ...ANTICOAGULANTS, ...OPIOID_FAMILIES]);

export const CONCENTRATED_ELECTROLYTES = new Set([
  'potassium',
  'potassium acetate',
  'potassium chloride',
  'potassium phosphate',
  'sodium acetate',
  'sodium phosphate',
  'magnesium sulfate',
  'calcium chloride',
]);

/** Beside another ingredient, these are what it is mixed in. */
export const FLUIDS = new Set(['sodium chloride', 'dextrose', 'lactated ringers', 'water']);

/** A combination with one of these is ordered by the sum of its parts. */
export const DOSED_BY_TOTAL = new Set(['tazobactam', 'sulbactam', 'avibactam', 'vaborbactam']);

/** "Amoxicillin-clavulanate 875 mg" is 875 mg of amoxicillin. */
export const NOT_COUNTED_IN_DOSE = new Set(['clavulanate', 'cilastatin']);

/** Mixtures that are given by the tablet or by volume. */
export const WITHOUT_STRENGTH = new Set(
  'water, lactated ringers, balanced electrolytes, multivitamin, minerals, prenatal vitamin, renal vitamin, vitamin b complex, artificial tears'.split(
    ', ',
  ),
);

/** Names that say nothing more beside a particular drug of their kind. */
export const GENERAL_NAMES = new Map([
  ['insulin', /^insulin ./],
  ['penicillin', /^penicillin ./],
  ['calcium', /^calcium .|polycarbophil/],
  ['magnesium', /^magnesium ./],
  ['potassium', /^potassium ./],
  ['iron', /^(iron .|ferr)/],
  ['vitamin d', /calciferol$/],
  ['pneumococcal vaccine', /^pneumococcal \w+ vaccine/],
  ['artificial tears', /cellulose$|^hypromellose|^polyvinyl|^petrolatum/],
]);

/** Drugs with no immediate-release tablet or capsule, whose names often leave the release out. */
export const ALWAYS_COATED = new Map([
  ...'bisacodyl dexlansoprazole divalproex duloxetine esomeprazole lansoprazole omeprazole pancrelipase pantoprazole rabeprazole'
    .split(' ')
    .map((name) => [name, 'delayed'] as const),
  ...['alfuzosin', 'felodipine', 'mirabegron', 'ranolazine', 'tamsulosin'].map(
    (name) => [name, 'extended'] as const,
  ),
]);

/** How allergy lists name classes. */
export const classSpellings = `
beta lactam, beta lactams, b lactam, b lactams = ${BETA_LACTAMS.join(' + ')} + aztreonam
opioid, opioids, opiate, opiates, narcotic, narcotics, opioid analgesics, narcotic analgesics, opioid agonists = ${OPIOID_FAMILIES.join(' + ')}
anticoagulant, anticoagulants, blood thinner, blood thinners = ${ANTICOAGULANTS.join(' + ')}
opioids morphine analogues = morphine-like opioids
pcns, cillins, aminopenicillins = penicillins
cephalosporin, ceph, cephs = cephalosporins
carbapenem = carbapenems
sulfa, sulpha, sulfas, sulfur drugs, sulfonamide, sulphonamide, sulphonamides = sulfonamides
quinolone, quinolones, fluoroquinolone = fluoroquinolones
macrolide = macrolides
aminoglycoside = aminoglycosides
glycopeptide = glycopeptides
azole, azoles, azole antifungal = azole antifungals
nsaid, nonsteroidal anti inflammatory, non steroidal anti inflammatory, anti inflammatories, cox 2 inhibitors = NSAIDs
salicylate = salicylates
ace, acei, ace i, ace inhibitor, angiotensin converting enzyme inhibitor, angiotensin converting enzyme inhibitors = ACE inhibitors
arb, arbs, sartans, angiotensin receptor blocker, angiotensin ii receptor antagonists = angiotensin receptor blockers
beta blocker, beta adrenergic blockers, beta adrenergic blocking = beta blockers
calcium channel blocker, calcium channel blockers, ccb, ccbs = dihydropyridines + diltiazem + verapamil
statin, hmg coa reductase inhibitor, hmg coa reductase inhibitors = statins
thiazide, thiazide diuretics = thiazides
loop diuretic = loop diuretics
lmwh, low molecular weight heparin, hit, heparin induced thrombocytopenia = heparins
benzo, benzos, benzodiazepine = benzodiazepines
barbiturate = barbiturates
phenothiazine = phenothiazines
ssri, selective serotonin reuptake inhibitors = SSRIs
snri = SNRIs
tca, tcas, tricyclic, tricyclic antidepressants = tricyclics
triptan = triptans
caines, local anesthetic, local anesthetics, local anaesthetics = amide anesthetics + ester anesthetics
steroid, steroids, corticosteroid, glucocorticoids = corticosteroids
sulfonylurea = sulfonylureas
ppi, ppis, proton pump inhibitor = proton pump inhibitors
h2 blocker, h2 antagonists = H2 blockers
contrast, contrast dye, contrast media, contrast medium, iv dye, ivp dye, radiocontrast, iodinated contrast media = iodinated contrast
gadolinium, mri contrast = gadolinium contrast
`;
