import type { Id } from '@bedside/clinical/fields';
import type { FactBodies } from '@bedside/clinical/records';
import { useRecordFacts } from '../../sync/use-queue';

type HelpCall = { patientId: Id | null } & FactBodies['help-call'];

/** Raises a critical alert on the whole unit. `HelpCallOutcome` then tells the nurse whether it got through. */
export function useCallForHelp(): (call: HelpCall) => Promise<void> {
  const record = useRecordFacts();
  return ({ patientId, ...body }) => record({ kind: 'help-call', patientId, body });
}
