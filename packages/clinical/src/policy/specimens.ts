export const specimenPolicy = {
  /** † */ overdueMinutes: { stat: 15, urgent: 30, routine: 60 },
  /** † A tube due later than this is listed apart, so that a timed test is not drawn early. */ earlyMinutes: 60,
} as const;
