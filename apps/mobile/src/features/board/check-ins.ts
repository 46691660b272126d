import { policy } from '@bedside/clinical/policy';
import { MINUTE_MS } from '@bedside/clinical/time';
import { checkIn } from '@bedside/contract/board';
import { useQuery } from '../../sync/use-query';
import { useIsNurse } from '../assignments/use-duty';

/** Tells the board that this phone can be reached. As a query, it also runs on waking and on reconnecting. */
export function CheckIns(): null {
  useQuery(
    useIsNurse() ? 'check-in' : null,
    checkIn,
    {},
    { refreshInterval: policy.team.checkInMinutes * MINUTE_MS },
  );
  return null;
}
