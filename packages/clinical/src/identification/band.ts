import type { Patient } from '../patients/patient.ts';
import type { Instant } from '../time/index.ts';
import { plainCode } from './scan.ts';

type Banded = Pick<Patient, 'wristbandCode' | 'retiredBands'>;

export type BandVerdict = 'match' | 'retired' | 'mismatch';

/** A band that has since been replaced still matches for care given while the patient wore it. */
export function checkBand(scanned: string, patient: Banded, at: Instant): BandVerdict {
  const code = plainCode(scanned);
  if (code === patient.wristbandCode) return 'match';
  const retired = patient.retiredBands.findLast((band) => band.code === code);
  if (!retired) return 'mismatch';
  return at < retired.retiredAt ? 'match' : 'retired';
}

/** Whose band this is or was. Only `checkBand` says whether it identifies them. */
export function bandWearer<P extends Banded>(
  scanned: string,
  patients: readonly P[],
  at: Instant,
): P | undefined {
  return patients.find((patient) => checkBand(scanned, patient, at) !== 'mismatch');
}
