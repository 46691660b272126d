import {
  getLinkStatus,
  getUnitLinks,
  LINK_FOR_UNITS,
  LINK_STATUS,
  type LinkStatus,
  type UnitLink,
} from '@bedside/contract/hospital-link';
import { type Query, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';

/** The backlog changes with every record, which is too often to hint at. */
const STATUS_POLL_MS = 5000;

export function useLinkStatus(): Query<{ link: LinkStatus | null }> {
  return useQuery(LINK_STATUS, getLinkStatus, {}, { refreshInterval: STATUS_POLL_MS });
}

export function useUnitLinks(): UnitLink[] {
  const { hasHospitalLink } = useWorkingSet().facility;
  return useQuery(hasHospitalLink ? LINK_FOR_UNITS : null, getUnitLinks, {}).data?.units ?? [];
}
