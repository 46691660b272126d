import { z } from 'zod';

/** `[lowest, highest]`, with both ends inside it. */
export type Range = readonly [number, number];

export function isWithin(value: number, [lowest, highest]: Range): boolean {
  return value >= lowest && value <= highest;
}

interface MeasureDefinition {
  name: string;
  unit: string;
  decimals: number;
  /** Outside this a value is a slip of the finger, whatever the nurse confirms. */
  possible: Range;
}

/** In the order in which a set is entered. */
export const measures = {
  heartRate: { name: 'Pulse', unit: '/min', decimals: 0, possible: [0, 400] },
  systolic: { name: 'Systolic', unit: 'mmHg', decimals: 0, possible: [0, 370] },
  diastolic: { name: 'Diastolic', unit: 'mmHg', decimals: 0, possible: [0, 250] },
  respiratoryRate: { name: 'Respirations', unit: '/min', decimals: 0, possible: [0, 150] },
  spo2: { name: 'SpO2', unit: '%', decimals: 0, possible: [0, 100] },
  temperature: { name: 'Temperature', unit: '°C', decimals: 1, possible: [13, 47] },
  oxygenFlow: { name: 'Oxygen flow', unit: 'L/min', decimals: 2, possible: [0.01, 80] },
  pain: { name: 'Pain', unit: '/10', decimals: 0, possible: [0, 10] },
  glucose: { name: 'Glucose', unit: 'mg/dL', decimals: 0, possible: [0, 2000] },
  weight: { name: 'Weight', unit: 'kg', decimals: 3, possible: [0.2, 650] },
} as const satisfies Record<string, MeasureDefinition>;
export type Measure = keyof typeof measures;
export const measureNames = Object.keys(measures) as Measure[];

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

export function measureSchema(measure: Measure): z.ZodNumber {
  const { possible, decimals } = measures[measure];
  return z
    .number()
    .min(possible[0])
    .max(possible[1])
    .refine((value) => roundTo(value, decimals) === value, `At most ${decimals} decimal places`);
}

/** Values without their unit: "37.0", or "120/80" for two. Empty where there are none. */
export function writeDigits(values: Partial<Record<Measure, number>>, ...shown: Measure[]): string {
  return shown
    .flatMap(
      (measure) =>
        (measure === 'temperature' ? values[measure]?.toFixed(1) : values[measure]?.toString()) ?? [],
    )
    .join('/');
}

/** "85%", "72/min", "37.0 °C". */
export function writeMeasure(measure: Measure, value: number): string {
  const { unit } = measures[measure];
  const digits = writeDigits({ [measure]: value }, measure);
  return /^[%/]/.test(unit) ? digits + unit : `${digits} ${unit}`;
}

export function toCelsius(fahrenheit: number): number {
  return roundTo(((fahrenheit - 32) * 5) / 9, 1);
}

export function toFahrenheit(celsius: number): number {
  return roundTo((celsius * 9) / 5 + 32, 1);
}
