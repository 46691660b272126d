import type { Id } from '@bedside/clinical/fields';
import type { PropsWithChildren, ReactNode } from 'react';
import { Header, Screen } from '../../ui/screen';
import { PatientScreen } from '../patients/patient-screen';

/** A thread stands under its patient's banner. Only one about a unit's own alert has none. */
export function ThreadFrame({
  patientId,
  title,
  children,
}: PropsWithChildren<{ patientId: Id | null; title: string }>): ReactNode {
  return patientId ? (
    <PatientScreen patientId={patientId} title={title}>
      {() => children}
    </PatientScreen>
  ) : (
    <Screen>
      <Header title={title} />
      {children}
    </Screen>
  );
}
