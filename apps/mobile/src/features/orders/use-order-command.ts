import type { Id } from '@bedside/clinical/fields';
import type { Endpoint, InputOf } from '@bedside/contract/endpoint';
import { chartHint } from '@bedside/contract/feed';
import { ORDER_REVIEWS } from '@bedside/contract/orders';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';

type OrderCommand = <E extends Endpoint>(endpoint: E, input: InputOf<E> & { patientId: Id }) => Promise<void>;

/** Changes a patient's orders, and shows the change without waiting for the server's hint. */
export function useOrderCommand(): OrderCommand {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  return async (endpoint, input) => {
    await session.call(endpoint, input);
    for (const key of [chartHint(input.patientId), ORDER_REVIEWS]) void mutate(key);
  };
}
