import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { isOwnCode } from '@bedside/clinical/labels';
import type { FactBodies } from '@bedside/clinical/records';
import { type LabOrderState, matchTube, tubeProblem, type TubeProblem } from '@bedside/clinical/specimens';
import type { Chart } from '@bedside/contract/patients';
import { useState } from 'react';
import { signal } from '../../platform/signal';
import { type Stop, useStop } from '../../scanning/stop';
import type { Recognised } from '../../shell/feature';
import { useTimes } from '../../ui/format';
import { useAuditTrail, useBedsideScans, warnOfScan } from '../patients/identification';
import { t } from './strings';

export type ChosenContainer = Pick<FactBodies['collection'], 'container' | 'containerReason'>;

export interface ScannedTube {
  order: LabOrderState;
  label: Scan;
  container: string | null;
  containerReason: string | null;
  /** What has happened to the order since its label passed. */
  problem: TubeProblem | null;
}

interface TubeScans {
  band: Scan | null;
  tubes: ScannedTube[];
  /** Null takes the tube back out. */
  setContainer: (orderId: Id, chosen: ChosenContainer | null) => void;
}

/** Checks each scan at the bedside, and holds the tubes that passed. */
export function useTubeScans(chart: Chart, orders: LabOrderState[]): TubeScans {
  const [stop, audit, { when }] = [useStop(), useAuditTrail(), useTimes()];
  const [passed, setPassed] = useState<{ orderId: Id; label: Scan; chosen?: ChosenContainer }[]>([]);
  const { id: patientId, name, mrn } = chart.patient;

  const tubes = orders.flatMap((order) => {
    const { label, chosen } = passed.findLast(({ orderId }) => orderId === order.id) ?? {};
    if (!label) return [];
    const problem = tubeProblem(order, label.code);
    return [{ order, label, problem, container: order.container, containerReason: null, ...chosen }];
  });

  const describe = (order: LabOrderState | undefined, recognised: Recognised | null): Stop['details'] => {
    if (!order) {
      return [
        { label: t('expected'), value: t('labelFor', { name, mrn }) },
        { label: t('scanned'), value: recognised ? t('looksLike', { what: recognised.what }) : t('noOrder') },
      ];
    }
    const { test, collection } = order;
    const by =
      collection && t('collectedBy', { when: when(collection.occurredAt), name: collection.userName });
    return [{ label: t('test'), value: test }, ...(by ? [{ label: t('collected'), value: by }] : [])];
  };

  const band = useBedsideScans(chart, (scan, recognised) => {
    const scannedIds = tubes.filter(({ problem }) => !problem).map(({ order }) => order.id);
    const match = matchTube(scan.code, orders, scannedIds);
    if ('orders' in match) {
      if (match.orders.length === 0) return warnOfScan(t('scannedAlready'));
      signal('pass');
      return setPassed((earlier) => [
        ...earlier,
        ...match.orders.map(({ id }) => ({ orderId: id, label: scan })),
      ]);
    }
    const { problem, order } = match;
    const otherThing = order || isOwnCode('specimen', scan.code) ? null : recognised;
    // Another patient's accession number can look like a drug code, and must still be a stop.
    if (otherThing && !otherThing.isByShapeAlone) return warnOfScan(t('notATube', { what: otherThing.what }));
    audit({
      kind: 'mismatch',
      patientId,
      body: { check: 'specimen', cause: problem, scan, orderId: order?.id },
    });
    stop({
      title: t(`stop.${problem}`),
      details: describe(order, otherThing),
      advice: t(`advice.${problem}`),
    });
  });

  const setContainer: TubeScans['setContainer'] = (orderId, chosen) =>
    setPassed(
      passed.flatMap((tube) => (tube.orderId !== orderId ? [tube] : chosen ? [{ ...tube, chosen }] : [])),
    );
  return { band, tubes, setContainer };
}
