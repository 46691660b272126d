import { judgeEntryMethod, plainCode } from '../identification/index.ts';
import {
  type ChartRecord,
  combineJudgements,
  type Fact,
  flagged,
  type Judgement,
  overridden,
  refused,
} from '../records/index.ts';
import type { Instant } from '../time/index.ts';
import type { LabOrder } from './lab-order.ts';
import { tubeProblem, type TubeProblem } from './match-tube.ts';
import { labOrderState, ownLabel } from './state.ts';

const judgements: Record<TubeProblem, Judgement> = {
  'other-patient': refused('wrong-label', "The label scanned is not that of this patient's order."),
  'old-label': flagged('old-label', 'The label had been replaced for a redraw.'),
  collected: flagged('collected-twice', 'This lab order had already been collected.'),
  cancelled: flagged('lab-order-cancelled', 'The lab order had been cancelled.'),
  'on-hold': flagged('lab-order-on-hold', 'The lab order was on hold.'),
};

/** A laboratory can finish with a tube before an offline phone has reported drawing it. */
function asOf(order: LabOrder, at: Instant): LabOrder {
  const { requestState, requestStateSince, hospitalCollectedAt } = order;
  return {
    ...order,
    requestState: requestStateSince > at ? 'active' : requestState,
    hospitalCollectedAt:
      hospitalCollectedAt !== null && hospitalCollectedAt < at ? hospitalCollectedAt : null,
  };
}

function judgeContainer({ body }: Fact<'collection'>, order: LabOrder): Judgement {
  if (order.container === null || order.container === body.container) return {};
  return body.containerReason
    ? overridden('other-container', body.containerReason)
    : flagged('other-container', 'The container is not the one ordered.');
}

/** `records` are those of the order. */
export function judgeCollection(
  fact: Fact<'collection'>,
  order: LabOrder,
  records: readonly ChartRecord[],
): Judgement {
  const { label, draw } = fact.body;
  const state = labOrderState(asOf(order, fact.documentedAt), records);
  // A redraw can be withdrawn while an offline phone still holds its label.
  const labels = draw > state.draw ? [...state.labels, ownLabel(order.id, draw)] : state.labels;
  const problem = tubeProblem({ ...state, labels }, label.code);
  return combineJudgements(
    problem ? judgements[problem] : {},
    judgeEntryMethod(label, 'label'),
    judgeContainer(fact, order),
  );
}

export function judgeCollectionCorrection(
  fact: Fact<'collection'>,
  order: LabOrder,
  { body: was, flags }: ChartRecord<'collection'>,
): Judgement {
  const { orderId, draw, label } = fact.body;
  if (orderId !== was.orderId || draw !== was.draw || plainCode(label.code) !== plainCode(was.label.code)) {
    return refused('other-tube', 'A correction can change only the time and the container.');
  }
  if (fact.correction?.enteredInError) return {};
  const keptFlags = flags.filter(({ code }) => code !== 'other-container');
  return combineJudgements({ flags: keptFlags }, judgeContainer(fact, order));
}
