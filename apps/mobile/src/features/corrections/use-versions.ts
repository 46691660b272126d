import { allVersions } from '@bedside/clinical/corrections';
import type { Id } from '@bedside/clinical/fields';
import type { ChartRecord } from '@bedside/clinical/records';
import { getRecordVersions } from '@bedside/contract/corrections';
import { chartHint } from '@bedside/contract/feed';
import type { Chart } from '@bedside/contract/patients';
import { type Query, useQuery } from '../../sync/use-query';

export interface Versions {
  newest: ChartRecord;
  /** Newest first. */
  earlier: ChartRecord[];
}

/** From the chart, so that it works offline. Only a record too old for the chart is asked of the server. */
export function useVersions({ patient, records }: Chart, recordId: Id): Query<Versions> {
  const isInChart = records.some(({ id }) => id === recordId);
  const key = isInChart ? null : `${chartHint(patient.id)}/record/${recordId}`;
  const { data, error, refresh } = useQuery(key, getRecordVersions, { patientId: patient.id, recordId });
  const [newest, ...earlier] = allVersions(recordId, data?.versions ?? records);
  return { data: newest && { newest, earlier }, error, refresh };
}
