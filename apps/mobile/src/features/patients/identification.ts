import type { Id } from '@bedside/clinical/fields';
import { bandWearer, checkBand, type Scan } from '@bedside/clinical/identification';
import type { Patient } from '@bedside/clinical/patients';
import { badgeOwner } from '@bedside/clinical/staff';
import type { Chart } from '@bedside/contract/patients';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { signal } from '../../platform/signal';
import { useStop } from '../../scanning/stop';
import { useScan } from '../../scanning/use-scan';
import { type Recognised, useFeatures } from '../../shell/feature';
import { useRuntime } from '../../shell/runtime-context';
import { type Draft, useRecordFacts } from '../../sync/use-queue';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { showFailure } from '../../ui/use-action';
import { toast } from '../../ui/toasts';
import { t } from './strings';

/** The scan that identifies this patient at this moment, if one does. */
export function useBand(patientId: Id): Scan | null {
  return useStore(useRuntime().presence.state, ({ identified }) =>
    identified?.patientId === patientId ? identified.band : null,
  );
}

/** Records a fact that only the audit trail wants. No verdict waits for it. */
export function useAuditTrail(): (draft: Draft) => void {
  const record = useRecordFacts();
  return useCallback((draft) => void record(draft).catch(showFailure), [record]);
}

/** For a scan of the wrong kind of thing, which is a slip and not a near miss. */
export function warnOfScan(message: string): void {
  signal('caution');
  toast.warning(message);
}

export interface Identifier {
  /** Whose band this is, among the patients whom the user may see. */
  wearerOf: (scan: Scan) => Patient | undefined;
  /** What a scan is, if not a band. */
  recognise: (scan: Scan) => Recognised | null;
  /** Takes the scan as this patient's band, or shows the stop and audits the mismatch. */
  identify: (scan: Scan, expected: Patient | undefined) => boolean;
}

/** `chart` is that of the patient at hand, if there is one. */
export function useIdentifier(chart: Chart | undefined): Identifier {
  const { presence, clock } = useRuntime();
  const { census, facility } = useWorkingSet();
  const [staff, features, stop, audit] = [useStaff(), useFeatures(), useStop(), useAuditTrail()];

  const wearerOf = (scan: Scan): Patient | undefined =>
    bandWearer(scan.code, chart ? [chart.patient, ...census] : census, clock.now());

  const recognise = (scan: Scan): Recognised | null => {
    if (badgeOwner(scan.code, staff, facility.id)) return { what: t('aBadge') };
    const readings = features.flatMap((feature) => feature.recogniseScan?.(scan, chart) ?? []);
    return readings.find(({ isByShapeAlone }) => !isByShapeAlone) ?? readings[0] ?? null;
  };

  const refuse = (scan: Scan, expected: Patient | undefined): void => {
    const wearer = wearerOf(scan);
    const cause = !wearer ? 'unknown-band' : wearer.id === expected?.id ? 'retired-band' : 'other-patient';
    const who = ({ name, room }: Patient): string => t('who', { name, room });
    presence.identify(null);
    audit({ kind: 'mismatch', patientId: expected?.id ?? null, body: { check: 'patient', cause, scan } });
    if (cause === 'retired-band') return stop({ title: t('oldBand'), advice: t('oldBandAdvice') });
    if (!expected) return stop({ title: t('noMatch'), advice: t('noMatchAdvice') });
    const details = [
      { label: t('expected'), value: who(expected) },
      { label: t('scanned'), value: wearer ? who(wearer) : t('unknownBand') },
    ];
    stop({ title: t('wrongPatient'), details, advice: t('wrongPatientAdvice') });
  };

  const identify = (scan: Scan, expected: Patient | undefined): boolean => {
    if (!expected || checkBand(scan.code, expected, clock.now()) !== 'match') {
      refuse(scan, expected);
      return false;
    }
    presence.identify({ patientId: expected.id, band: scan });
    audit({ kind: 'identification', patientId: expected.id, band: scan, body: {} });
    signal('pass');
    return true;
  };

  return { wearerOf, recognise, identify };
}

/**
 * Scanning for a task that needs the patient identified. It checks every band itself, and hands any other
 * scan to `onScan` only while this patient's band holds. It returns that band's scan, for the fact.
 */
export function useBedsideScans(
  chart: Chart,
  onScan: (scan: Scan, recognised: Recognised | null) => void,
): Scan | null {
  const { presence } = useRuntime();
  const { wearerOf, recognise, identify } = useIdentifier(chart);
  useScan((scan) => {
    if (wearerOf(scan)) return void identify(scan, chart.patient);
    const recognised = recognise(scan);
    // Read now and not at the last render, since this very scan may have found the band lapsed.
    if (presence.state.getState().identified?.patientId === chart.patient.id) onScan(scan, recognised);
    else if (recognised) warnOfScan(t('notABand', { what: recognised.what }));
    else identify(scan, chart.patient);
  });
  return useBand(chart.patient.id);
}
