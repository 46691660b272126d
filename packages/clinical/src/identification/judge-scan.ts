import type { Patient } from '../patients/patient.ts';
import { combineJudgements, flagged, type Judgement, overridden, refused } from '../records/judgement.ts';
import type { Instant } from '../time/index.ts';
import { checkBand } from './band.ts';
import type { Scan } from './scan.ts';

/** A code typed by hand is an override, audited as `typed-band`, `typed-pack` and so on. */
export function judgeEntryMethod(scan: Scan, thing: string): Judgement {
  return scan.method === 'typed' ? overridden(`typed-${thing}`, scan.reason) : {};
}

export function judgeBand(scan: Scan, patient: Patient, at: Instant): Judgement {
  const verdict = checkBand(scan.code, patient, at);
  if (verdict === 'mismatch') return refused('wrong-band', "The wristband scanned is not this patient's.");
  return combineJudgements(
    judgeEntryMethod(scan, 'band'),
    // An offline phone cannot know that a band was replaced.
    verdict === 'retired' ? flagged('retired-band', 'The wristband scanned had been replaced.') : {},
  );
}
