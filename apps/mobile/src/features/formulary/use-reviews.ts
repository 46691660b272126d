import {
  FORMULARY,
  getUnknownBarcodes,
  getUnreadNames,
  UNKNOWN_BARCODES,
  type UnknownBarcode,
  type UnreadName,
} from '@bedside/contract/formulary';
import { type Query, useQuery } from '../../sync/use-query';

/** For charge nurses and administrators. */
export function useUnknownBarcodes(): Query<UnknownBarcode[]> {
  return useQuery(UNKNOWN_BARCODES, getUnknownBarcodes, {});
}

/** For charge nurses and administrators. */
export function useUnreadNames(): Query<UnreadName[]> {
  return useQuery(`${FORMULARY}/unread-names`, getUnreadNames, {});
}
