import type { Id } from '@bedside/clinical/fields';
import type { AssessmentFormId } from '@bedside/clinical/observations';
import type { Chart } from '@bedside/contract/patients';
import type { Destination } from '../../shell/routes';

export type CareFormName =
  | 'vitals'
  | 'fluids'
  | 'rounding'
  | 'off-unit'
  | 'note'
  | AssessmentFormId
  | 'performed'
  | 'placed'
  | 'removed'
  | 'limits';

interface About {
  /** The record that the form corrects. */
  corrects?: Id;
  /** The line that is removed. */
  placementId?: Id;
}

declare module '../../shell/routes' {
  interface Routes {
    DocumentCare: { patientId: Id; form: CareFormName } & About;
    AlertLimits: { patientId: Id };
  }
}

export function documentCare({ patient }: Chart, form: CareFormName, about?: About): Destination {
  return { name: 'DocumentCare', params: { patientId: patient.id, form, ...about } };
}
