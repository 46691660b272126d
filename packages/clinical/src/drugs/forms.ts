const SWALLOWED = ['oral', 'enteral-tube'];
const BY_MOUTH = [...SWALLOWED, 'sublingual', 'buccal', 'oromucosal'];
const INJECTED = [
  'intravenous',
  'intramuscular',
  'subcutaneous',
  'intradermal',
  'epidural',
  'intrathecal',
  'intracatheter',
  'intra-arterial',
  'intra-articular',
  'intraosseous',
  'intraperitoneal',
  'perineural',
  'infiltration',
  'dialysis',
];
const APPLIED = ['topical', 'transdermal', 'rectal', 'vaginal', 'nasal'];

interface Form {
  name: string;
  /** A name has this form when it holds one descriptor from each list. */
  needs: string[][];
  routes: string[];
}

const SEMISOLID = ['cream', 'ointment', 'gel'];
const LIQUID = ['liquid', 'drop', 'syringe', 'cup', 'bottle'];

/** The first that fits is the form, so the particular come before the general. */
const forms: Form[] = [
  {
    name: 'sublingual tablet',
    needs: [['sublingual'], ['tablet']],
    routes: ['sublingual', 'buccal', 'oral'],
  },
  { name: 'inhaler', needs: [['inhaled'], ['capsule', 'powder', 'puff']], routes: ['inhaled'] },
  { name: 'tablet', needs: [['tablet']], routes: [...BY_MOUTH, 'vaginal', 'rectal'] },
  { name: 'capsule', needs: [['capsule']], routes: [...BY_MOUTH, 'inhaled'] },
  { name: 'lozenge', needs: [['lozenge']], routes: [...BY_MOUTH, 'topical'] },
  { name: 'patch', needs: [['patch']], routes: ['transdermal', 'topical'] },
  { name: 'film', needs: [['film']], routes: BY_MOUTH },
  { name: 'suppository', needs: [['suppository']], routes: ['rectal', 'vaginal'] },
  { name: 'enema', needs: [['enema']], routes: ['rectal'] },
  { name: 'eye ointment', needs: [['eye'], SEMISOLID], routes: ['ophthalmic'] },
  { name: 'eye drops', needs: [['eye']], routes: ['ophthalmic', 'otic', 'sublingual'] },
  { name: 'ear drops', needs: [['ear']], routes: ['otic'] },
  { name: 'vaginal cream', needs: [['vaginal'], SEMISOLID], routes: ['vaginal', 'topical'] },
  { name: 'pad', needs: [['pad']], routes: APPLIED },
  { name: 'cream', needs: [['cream']], routes: APPLIED },
  { name: 'ointment', needs: [['ointment']], routes: APPLIED },
  { name: 'gel', needs: [['gel']], routes: [...APPLIED, ...BY_MOUTH] },
  { name: 'lotion', needs: [['lotion']], routes: APPLIED },
  { name: 'nasal spray', needs: [['nasal']], routes: ['nasal'] },
  { name: 'inhaler', needs: [['inhaler']], routes: ['inhaled'] },
  { name: 'inhalation liquid', needs: [['nebule']], routes: ['inhaled'] },
  { name: 'inhalation liquid', needs: [['inhaled'], ['liquid', 'vial', 'ampule']], routes: ['inhaled'] },
  { name: 'irrigation', needs: [['irrigation']], routes: ['irrigation', ...APPLIED, ...SWALLOWED] },
  { name: 'spray', needs: [['spray']], routes: [...APPLIED, ...BY_MOUTH] },
  { name: 'topical powder', needs: [['topical'], ['powder']], routes: APPLIED },
  { name: 'topical liquid', needs: [['topical'], LIQUID], routes: APPLIED },
  { name: 'powder', needs: [['packet']], routes: [...SWALLOWED, ...APPLIED] },
  { name: 'oral liquid', needs: [['oral', 'cup'], LIQUID], routes: [...BY_MOUTH, 'rectal', 'topical'] },
  { name: 'injection', needs: [['injection', 'vial', 'ampule', 'syringe', 'bag']], routes: INJECTED },
  { name: 'powder', needs: [['powder']], routes: [...SWALLOWED, ...APPLIED] },
  { name: 'liquid', needs: [['liquid', 'drop']], routes: [...BY_MOUTH, ...APPLIED] },
];

/** Forms that are counted, so that a strength is per one of them. */
export const COUNTED_FORMS = new Map([
  ['sublingual tablet', 'tablet'],
  ...['tablet', 'capsule', 'lozenge', 'patch', 'film', 'suppository'].map((form) => [form, form] as const),
]);

const SAME_FORMS = [
  ['liquid', 'oral liquid'],
  ['powder', 'topical powder'],
];

export function formOf(descriptors: readonly string[]): string | null {
  const fits = ({ needs }: Form): boolean =>
    needs.every((list) => list.some((word) => descriptors.includes(word)));
  return forms.find(fits)?.name ?? null;
}

/** False only where the form rules the route out: a tablet is never intravenous. */
export function formSuitsRoute(form: string | null, route: string): boolean {
  return forms.find(({ name }) => name === form)?.routes.includes(route) ?? true;
}

/** An order for a bare "solution" may be filled with any liquid. A pack that says no more is never taken for a sterile one. */
export function formCovers(ordered: string, held: string): boolean {
  if (ordered === 'liquid') return /liquid|drops|spray|injection|irrigation/.test(held);
  return SAME_FORMS.some((forms) => forms.includes(ordered) && forms.includes(held));
}
