export const teamPolicy = {
  /** † How long before and after the change of shift both nurses have the patient. */ handoffMinutes: 60,
  /** † How far back a handoff shows the trend of vitals. */ handoffTrendHours: 24,
  /** † What each thing adds to a nurse's load. */ load: { patient: 10, dose: 1, alert: 4 },
  /** † How often a phone tells the server that it can be reached. */ checkInMinutes: 1,
  /** † */ unreachableMinutes: 5,
  /** † How long a quiet thread stays in the inbox of someone named in it, or holding its role. */
  inboxHours: { named: 7 * 24, byRole: 24 },
} as const;
