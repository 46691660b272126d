import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { isOwnCode } from '@bedside/clinical/labels';
import type { ChartRecord } from '@bedside/clinical/records';
import { labOrderStates, ordersWithLabel, specimenOverdueAt } from '@bedside/clinical/specimens';
import type { AppFeature } from '../../shell/feature';
import { CollectScreen } from './collect-screen';
import { CorrectCollectionScreen } from './correct-collection-screen';
import { NewLabOrderScreen } from './new-lab-order-screen';
import { SpecimensTab } from './specimens-tab';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    SpecimenCollect: { patientId: Id; scan?: Scan };
    CorrectCollection: { patientId: Id; original: ChartRecord<'collection'> };
    NewLabOrder: { patientId: Id };
  }
}

export const specimens: AppFeature = {
  screens: {
    SpecimenCollect: CollectScreen,
    CorrectCollection: CorrectCollectionScreen,
    NewLabOrder: NewLabOrderScreen,
  },
  chartTabs: [{ name: 'specimens', label: t('tab'), Content: SpecimensTab }],

  tasks: (chart) =>
    labOrderStates(chart)
      .filter(({ status, requestState }) => status === 'ordered' && requestState === 'active')
      .map((order) => ({
        key: `specimen/${order.id}`,
        kind: 'specimen',
        title:
          order.priority === 'routine' ? order.test : `${t(`priority.${order.priority}`)}: ${order.test}`,
        dueAt: order.dueAt,
        overdueAt: specimenOverdueAt(order),
        destination: { name: 'SpecimenCollect', params: { patientId: chart.patient.id } },
      })),

  recogniseScan: (scan, chart) => {
    const isOrdered = chart !== undefined && ordersWithLabel(scan.code, labOrderStates(chart)).length > 0;
    if (!isOrdered && !isOwnCode('specimen', scan.code)) return null;
    return {
      what: t('aLabel'),
      destination: chart && { name: 'SpecimenCollect', params: { patientId: chart.patient.id, scan } },
    };
  },

  records: {
    collection: {
      describe: ({ body: { test, container, containerReason } }) => ({
        title: t('collectionRecord', { test }),
        detail: containerReason ? `${container} · ${containerReason}` : container,
      }),
      correct: (original, { patient }) => ({
        name: 'CorrectCollection',
        params: { patientId: patient.id, original },
      }),
    },
    'collection-attempt': {
      describe: ({ body }) => ({ title: t('attemptRecord', { test: body.test }), detail: body.reason }),
      correct: 'in-error-only',
    },
    redraw: {
      describe: ({ body }) => ({ title: t('redrawRecord', { test: body.test }), detail: body.reason }),
      correct: 'in-error-only',
    },
  },
};
