import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord } from '@bedside/clinical/records';
import { printHtml } from '../../../platform/print';
import { useRuntime } from '../../../shell/runtime-context';
import { useReadCachedChart } from '../../../sync/use-chart';
import { useWorkingSet } from '../../../sync/use-working-set';
import { useTimes } from '../../../ui/format';
import { useFormulary } from '../../formulary/use-formulary';
import { useAuditTrail } from '../../patients/identification';
import { useRecordViews } from '../../records/record-card';
import { buildOrderRows, type PrintContext } from './order-rows';
import { renderUnitRecord } from './unit-record-html';

/** Prints from the cache and the queue alone, and audits the print for each patient on it. */
export function usePrintUnitRecord(): (unitName: string, patients: Patient[]) => Promise<void> {
  const { clock } = useRuntime();
  const { me, readAt: censusReadAt } = useWorkingSet();
  const times = useTimes();
  const formulary = useFormulary();
  const getRecordView = useRecordViews();
  const readCachedChart = useReadCachedChart();
  const audit = useAuditTrail();

  const context: Omit<PrintContext, 'chart'> = {
    formulary,
    userId: me.id,
    now: times.now,
    zone: times.zone,
    describeRecord: (record: ChartRecord) => getRecordView(record.kind).describe(record),
  };

  return async (unitName, patients) => {
    const charts = patients.flatMap(({ id }) => readCachedChart(id) ?? []);
    const unitRecord = {
      unitName,
      printedBy: me.displayName,
      isClockVerified: clock.isVerified,
      censusReadAt,
      records: charts.map((chart) => ({ chart, rows: buildOrderRows({ ...context, chart }) })),
      missingPatients: patients.filter(({ id }) => !charts.some(({ patient }) => patient.id === id)),
    };
    for (const { patient } of charts) audit({ kind: 'chart-print', patientId: patient.id, body: {} });
    await printHtml(renderUnitRecord(unitRecord, times));
  };
}
