import { medicationPolicy } from './medications.ts';
import { specimenPolicy } from './specimens.ts';
import { teamPolicy } from './team.ts';
import { vitalsPolicy } from './vitals.ts';

/**
 * The numbers that the rules run on. Those marked † are this product's own defaults, and the others
 * come from its specification or from public guidance. No clinician has validated them.
 */
export const policy = {
  identification: {
    /** † */ bandIdleMinutes: 5,
  },
  /** † */ shiftTimes: { day: '07:00', night: '19:00' },
  /** † */ wardTimes: {
    daily: ['09:00'],
    twiceDaily: ['09:00', '21:00'],
    threeTimesDaily: ['09:00', '14:00', '21:00'],
    fourTimesDaily: ['09:00', '13:00', '17:00', '21:00'],
    bedtime: ['21:00'],
    meals: ['08:00', '12:00', '17:00'],
  },
  records: {
    correctionHours: 24,
    /** † How far back a chart reaches before its history has to be paged. */ recentHours: 48,
    /** † How far a phone's corrected clock may run ahead of the server's. */ clockSkewMinutes: 2,
    /** † How long a unit can still chart on a patient who has left it. */ afterTransferHours: 12,
  },
  sessions: {
    idleLockMinutes: 10,
    /** † */ wrongBadgeLimit: 5,
    /** † A twelve-hour shift with a handoff at each end. */ signInHours: 14,
  },
  medications: medicationPolicy,
  vitals: vitalsPolicy,
  team: teamPolicy,
  specimens: specimenPolicy,
  rounding: { everyMinutes: 60, overdueMinutes: 15 },
  alerts: {
    escalateMinutes: 5,
    /** † */ notifyUnitMinutes: 5,
    /** † How long an urgent record may stay unsent before the phone says so. */ notNotifiedSeconds: 3,
  },
  carePlan: {
    /** † */ overdueMinutes: 30,
    /** † How far back a repeating task's missed times are counted. */ missedHours: 24,
  },
  infants: {
    /** † The least difference in age between a mother and her baby. */ youngestMotherYears: 10,
    /** † */ maxBreastMinutes: 120,
  },
  milkHours: { fresh: 4, refrigerated: 96, frozen: 180 * 24, thawed: 24, warmed: 2, fortified: 24 },
  /** For how long a passed scan of the milk covers the feeding that follows it. */
  milkCheckValidMinutes: 60,
} as const;
