import type { Id } from '@bedside/clinical/fields';

declare module '../../shell/routes' {
  interface Routes {
    /** `contextId` is the patient's id, a medication or lab order's, or an alert's. */
    NewThread: {
      patientId: Id;
      contextType: 'patient' | 'order' | 'alert';
      contextId: Id;
      /** Which kind of order, so that the tag can open it. */
      orderKind?: 'medication' | 'lab';
      /** The tag's words, for an order or an alert: "Metoprolol 25 mg". */
      subject?: string;
      /** What the message starts out saying. */
      firstWords?: string;
    };
  }
}
