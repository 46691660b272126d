import { bandWearer, checkBand, type Scan } from '@bedside/clinical/identification';
import { isBaby, type Relative } from '@bedside/clinical/infants';
import { policy } from '@bedside/clinical/policy';
import { addMinutes, type Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { useState } from 'react';
import { signal } from '../../platform/signal';
import { useStop } from '../../scanning/stop';
import { useScan } from '../../scanning/use-scan';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { useAuditTrail, useBand, useIdentifier, warnOfScan } from '../patients/identification';
import { t } from './strings';

interface ScannedRelative {
  relative: Relative;
  band: Scan;
  /** A relative's band lapses as the patient's own does. */
  until: Instant;
}

/** Hears both bands, in either order. A match is charted, and anything else is a stop. */
export function usePairing(chart: Chart): { hasOwnBand: boolean; relative: Relative | undefined } {
  const { patient, relatives } = chart;
  const [{ clock, presence }, now, stop, audit] = [useRuntime(), useNow(), useStop(), useAuditTrail()];
  const { wearerOf, recognise, identify } = useIdentifier(chart);
  const [other, setOther] = useState<ScannedRelative | null>(null);

  const chartIfBoth = (scanned: ScannedRelative | null): void => {
    const { identified } = presence.state.getState();
    if (identified?.patientId !== patient.id || !scanned || scanned.until <= clock.now()) return;
    const body = { relativeId: scanned.relative.id, relativeBand: scanned.band };
    audit({ kind: 'pairing', patientId: patient.id, band: identified.band, body });
  };

  const refuse = (scan: Scan): void => {
    const wanted = isBaby(patient) ? 'mother' : 'baby';
    const isRetired = bandWearer(scan.code, relatives, clock.now()) !== undefined;
    const cause = isRetired ? 'retired-band' : `other-${wanted}`;
    setOther(null);
    audit({ kind: 'mismatch', patientId: patient.id, body: { check: 'mother', cause, scan } });
    if (isRetired) return stop({ title: t('oldBand'), advice: t('oldBandAdvice') });
    const details = [
      { label: t('expected'), value: relatives.map(({ name }) => name).join('\n') },
      { label: t('scanned'), value: wearerOf(scan)?.name ?? t('notLinked') },
    ];
    stop({ title: t(`wrong.${wanted}`), details, advice: t('wrongPairAdvice') });
  };

  useScan((scan) => {
    const relative = relatives.find((one) => checkBand(scan.code, one, clock.now()) === 'match');
    const wearer = wearerOf(scan);
    if (relative) {
      const scanned = {
        relative,
        band: scan,
        until: addMinutes(clock.now(), policy.identification.bandIdleMinutes),
      };
      signal('pass');
      setOther(scanned);
      chartIfBoth(scanned);
    } else if (wearer && isBaby(wearer) === isBaby(patient)) {
      if (identify(scan, patient)) chartIfBoth(other);
      else setOther(null);
    } else {
      // A band from another unit can look like a drug code, and must still be a stop.
      const thing = wearer ? null : recognise(scan);
      if (thing && !thing.isByShapeAlone) warnOfScan(t('notABand', { what: thing.what }));
      else refuse(scan);
    }
  });

  return {
    hasOwnBand: useBand(patient.id) !== null,
    relative: other && other.until > now ? other.relative : undefined,
  };
}
