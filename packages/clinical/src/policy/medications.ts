export const medicationPolicy = {
  windowMinutes: 60,
  freshOrdersMinutes: 15,
  /** † */ oldestNewDoseHours: 12,
} as const;
