import { writeRange } from '@bedside/clinical/orders';
import { addHours, type Instant, instantSchema, wallClock, type Zone } from '@bedside/clinical/time';
import { Command, InvalidArgumentError } from 'commander';
import { DateTime } from 'luxon';
import { readFhirFile } from '../../hospital/orders/fhir-files.ts';
import { previewOrders, type PreviewRow } from '../../hospital/orders/preview.ts';
import { Problem } from '../../problem.ts';
import { zoneAround } from '../facility/zone.ts';

const MAX_HOURS = 366 * 24;
const DOSES_SHOWN = 4;

interface PreviewOptions {
  zone: string;
  at?: string;
  hours: number;
  json?: boolean;
}

function readHours(typed: string): number {
  const hours = Number(typed);
  if (hours > 0 && hours <= MAX_HOURS) return hours;
  throw new InvalidArgumentError(`Give a number above 0, and at most ${MAX_HOURS}.`);
}

function readStart({ at = new Date().toISOString(), zone }: PreviewOptions): Instant {
  const { name } = zoneAround(zone, new Date().toISOString());
  const { data } = instantSchema.safeParse(DateTime.fromISO(at, { zone: name }).toUTC().toISO());
  if (data && /^\d{4}-\d{2}-\d{2}/.test(at)) return data;
  throw new Problem('invalid', `--at "${at}" is not an instant. Write it as 2027-03-13T08:00:00-05:00.`);
}

function toCells(row: PreviewRow, zone: Zone): string[] {
  const { id, outcome, drug, dose, routes, asNeeded, dueAt, allergy, reason } = row;
  const due = dueAt.slice(0, DOSES_SHOWN).map((instant) => {
    const { day, time } = wallClock(instant, zone);
    return `${day.slice(5)} ${time}`;
  });
  if (dueAt.length > DOSES_SHOWN) due.push(`${dueAt.length - DOSES_SHOWN} more`);
  const amount = dose && writeRange({ low: String(dose.low), high: String(dose.high), unit: dose.unit });
  const cells = [
    id,
    outcome,
    drug,
    amount,
    routes.join('/'),
    asNeeded ? 'as needed' : due.join(', '),
    allergy,
    reason,
  ];
  // A hospital's text must not move the cursor or recolour the terminal.
  return cells.map((cell) => (cell ?? '').replace(/\p{C}/gu, ' '));
}

function toTable(rows: PreviewRow[], zone: Zone): string {
  const heading = ['Id', 'Outcome', 'Drug', 'Dose', 'Route', `Due (${zone.name})`, 'Allergy', 'Reason'];
  const lines = [heading, ...rows.map((row) => toCells(row, zone))];
  const widths = heading.map((_, column) =>
    lines.reduce((most, cells) => Math.max(most, cells[column]?.length ?? 0), 0),
  );
  const table = lines.map((cells) =>
    cells
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
  const count = (outcome: PreviewRow['outcome']): number =>
    rows.filter((row) => row.outcome === outcome).length;
  return [
    ...table,
    '',
    `${count('ready')} ready, ${count('review')} for review, ${count('skipped')} skipped`,
  ].join('\n');
}

async function preview(files: string[], options: PreviewOptions): Promise<void> {
  const from = readStart(options);
  const zone = zoneAround(options.zone, from);
  const found = await Array.fromAsync(files, (file) => readFhirFile(file));
  const rows = previewOrders(found.flat(), { from, to: addHours(from, options.hours) }, zone);
  console.log(options.json ? JSON.stringify(rows, null, 2) : toTable(rows, zone));
}

export const orderCommands: Command[] = [
  new Command('preview')
    .description('Show what the import would make of FHIR medication orders. It needs no database.')
    .argument(
      '<files...>',
      'FHIR resources, Bundles or NDJSON, with their Medications and AllergyIntolerances',
    )
    .requiredOption('--zone <zone>', "the facility's time zone, such as America/New_York")
    .option('--at <instant>', 'list the doses due from this instant (default: now)')
    .option('--hours <number>', 'list the doses due for this many hours', readHours, 24)
    .option('--json', 'print an array with one object for each MedicationRequest')
    .action(preview),
];
