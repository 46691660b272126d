import { normalise, readRoute, type Route, type Sig, type Spelling } from '@bedside/clinical/orders';
import { codesOf, type Concept, spellingOf } from './request.ts';

const SNOMED = 'http://snomed.info/sct';

const snomedRoutes = new Map<string, Route>([
  ['26643006', 'oral'],
  ['37839007', 'sublingual'],
  ['54471007', 'buccal'],
  ['447694001', 'inhaled'],
  ['127492001', 'enteral-tube'],
  ['127490009', 'enteral-tube'],
  ['127491008', 'enteral-tube'],
  ['47625008', 'intravenous'],
  ['255560000', 'intravenous'],
  ['78421000', 'intramuscular'],
  ['255559005', 'intramuscular'],
  ['34206005', 'subcutaneous'],
  ['372464004', 'intradermal'],
  ['404820008', 'epidural'],
  ['72607000', 'intrathecal'],
  ['46713006', 'nasal'],
  ['54485002', 'ophthalmic'],
  ['10547007', 'otic'],
  ['6064005', 'topical'],
  ['45890007', 'transdermal'],
  ['37161004', 'rectal'],
  ['16857009', 'vaginal'],
]);

export function readCodedRoute(route: Concept | undefined, spellings: Spelling[]): Sig {
  const routes = codesOf(route, SNOMED).flatMap((code) => snomedRoutes.get(code) ?? []);
  const coded = routes.map((one) => ({ routes: [one] }));
  const spelled = spellingOf(route);
  if (spelled === undefined)
    return route?.coding && coded.length === 0 ? [{ doubt: 'unknown-route' }] : coded;
  const { sig, unread } = readRoute(spelled);
  if (unread.length === 0) return [...sig, ...coded];
  if (coded.length > 0) return [...coded, { site: spelled }];
  const taught = spellings.find(({ kind, spelling }) => kind === 'route' && spelling === normalise(spelled));
  return [
    taught?.kind === 'route'
      ? { routes: taught.meaning, site: spelled }
      : { doubt: 'unknown-route', quoted: spelled },
  ];
}
