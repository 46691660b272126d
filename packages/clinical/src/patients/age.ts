import { type Day, DAY_MS } from '../time/index.ts';

/** The same age in three measures, each counting only whole ones. */
export interface Age {
  days: number;
  months: number;
  years: number;
}

function monthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
}

export function ageOn(day: Day, birthDate: Day): Age {
  const monthIsIncomplete = day.slice(8) < birthDate.slice(8);
  const months = Math.max(0, monthNumber(day) - monthNumber(birthDate) - Number(monthIsIncomplete));
  const days = Math.max(0, (Date.parse(day) - Date.parse(birthDate)) / DAY_MS);
  return { days, months, years: Math.floor(months / 12) };
}

/** An infant is under one year old. False where `birthDate` is unknown. */
export function isInfantOn(day: Day, birthDate: Day | null): boolean {
  return birthDate !== null && ageOn(day, birthDate).years < 1;
}
