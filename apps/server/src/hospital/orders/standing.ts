import { Uncertain } from '@bedside/clinical/orders';
import type { Cause } from '@bedside/clinical/records';
import type { Request, Standing } from './request.ts';

const INACTIVE = ['cancelled', 'completed', 'entered-in-error', 'stopped', 'draft'];
const NOT_ORDERS = ['proposal', 'plan', 'option'];
const ORDERS = ['order', 'original-order', 'reflex-order', 'filler-order', 'instance-order'];

function isFor(setting: RegExp, { category = [] }: Pick<Request, 'category'>): boolean {
  const names = category.flatMap(({ text, coding = [] }) => [text, ...coding.map(({ code }) => code)]);
  return names.some((name) => name && setting.test(name));
}

/** Why a request does not belong on the med pass, if it does not. */
export function causeToSkip(request: Standing): Cause | null {
  const { status, intent, doNotPerform, reportedBoolean, reportedReference } = request;
  if (INACTIVE.includes(status))
    return { code: 'not-active', message: `Not active: its status is ${status}.` };
  if (doNotPerform) return { code: 'do-not-perform', message: 'A request not to give the drug.' };
  if (!isFor(/^inpatient$/i, request)) {
    if (isFor(/^discharge$/i, request))
      return { code: 'discharge-medicine', message: 'A discharge medicine.' };
    if (isFor(/^(community|patient ?specified)$/i, request) || reportedBoolean || reportedReference) {
      return { code: 'home-medicine', message: 'A home medicine.' };
    }
  }
  return NOT_ORDERS.includes(intent)
    ? { code: 'not-an-order', message: `Not an order: its intent is ${intent}.` }
    : null;
}

/** Throws where only a person can say whether the request is an order for the ward. */
export function requireWardOrder(request: Request): void {
  const { status, intent = '', dosageInstruction = [] } = request;
  if ((status !== 'active' && status !== 'on-hold') || !ORDERS.includes(intent))
    throw new Uncertain('unknown-status');
  if (isFor(/^outpatient$/i, request) && !isFor(/^inpatient$/i, request)) throw new Uncertain('outpatient');
  const parts = [request, ...dosageInstruction, ...dosageInstruction.map(({ timing }) => timing)];
  if (parts.some((part) => part?.modifierExtension?.length)) throw new Uncertain('unknown-modifier');
}
