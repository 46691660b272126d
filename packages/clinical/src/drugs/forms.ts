const SWALLOWED = ['oral', 'enteral-tube'];
const BY_MOUTH = [...SWALLOWED, 'sublingual', 'buccal'];
const INJECTED = ['intravenous', 'intramuscular', 'subcutaneous', 'intradermal', 'epidural', 'intrathecal'];
const APPLIED = ['topical', 'transdermal', 'rectal', 'vaginal', 'nasal'];

interface Form {
  name: string;
  /** A name has this form when it holds one descriptor from each list. */
  needs: string[][];
  /** Null where the form says nothing about the route. */
  routes: string[] | null;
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
  { name: 'cream', needs: [['cream']], routes: APPLIED },
  { name: 'ointment', needs: [['ointment']], routes: APPLIED },
  { name: 'gel', needs: [['gel']], routes: [...APPLIED, ...BY_MOUTH] },
  { name: 'lotion', needs: [['lotion']], routes: APPLIED },
  { name: 'nasal spray', needs: [['nasal']], routes: ['nasal'] },
  { name: 'inhaler', needs: [['inhaler']], routes: ['inhaled'] },
  { name: 'inhalation liquid', needs: [['nebule']], routes: ['inhaled'] },
  { name: 'inhalation liquid', needs: [['inhaled'], ['liquid', 'vial', 'ampule']], routes: ['inhaled'] },
  { name: 'irrigation', needs: [['irrigation']], routes: [...APPLIED, ...SWALLOWED] },
  { name: 'spray', needs: [['spray']], routes: [...APPLIED, ...BY_MOUTH] },
  { name: 'topical powder', needs: [['topical'], ['powder']], routes: APPLIED },
  { name: 'topical liquid', needs: [['topical'], LIQUID], routes: APPLIED },
  { name: 'powder', needs: [['packet']], routes: [...SWALLOWED, ...APPLIED] },
  { name: 'oral liquid', needs: [['oral', 'cup'], LIQUID], routes: [...BY_MOUTH, 'rectal', 'topical'] },
  { name: 'injection', needs: [['injection', 'vial', 'ampule', 'syringe', 'bag']], routes: INJECTED },
  { name: 'powder', needs: [['powder']], routes: [...SWALLOWED, ...APPLIED] },
  { name: 'liquid', needs: [['liquid', 'drop']], routes: null },
];

export const formNames = [...new Set(forms.map((form) => form.name))].sort();

/** Forms that are counted, so that a strength is per one of them. */
export const COUNTED_FORMS = new Map([
  ['sublingual tablet', 'tablet'],
  ...['tablet', 'capsule', 'lozenge', 'patch', 'film', 'suppository'].map((form) => [form, form] as const),
]);

export function formOf(descriptors: readonly string[]): string | null {
  const fits = ({ needs }: Form): boolean =>
    needs.every((list) => list.some((word) => descriptors.includes(word)));
  return forms.find(fits)?.name ?? null;
}

/** False only where the form rules the route out: a tablet is never intravenous. */
export function formSuitsRoute(form: string | null, route: string): boolean {
  return forms.find(({ name }) => name === form)?.routes?.includes(route) ?? true;
}

/** A bare "solution" may be any liquid, and a bare "powder" either powder. */
export function formsAgree(a: string, b: string): boolean {
  const covers = (general: string, form: string): boolean =>
    (general === 'liquid' && /liquid|drops|spray|injection|irrigation/.test(form)) ||
    (['powder', 'spray', 'ointment'].includes(general) && form.endsWith(general));
  return a === b || covers(a, b) || covers(b, a);
}
