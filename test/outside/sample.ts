import { hash } from 'node:crypto';
import { scheduledDoses, writeDosing } from '@bedside/clinical/orders';
import { addHours, wallClock } from '@bedside/clinical/time';
import { zoneAround } from '@bedside/server/features/facility/zone';
import { newYork } from '../support/samples.ts';
import { loadOrders, readOutsideOrder } from './sources.ts';

// Prints a seeded random sample of ready orders under their source, to be read by eye.
const SIZE = 100;

const [folder, seed] = process.argv.slice(2);
if (!folder || !seed) {
  console.error('Usage: node test/outside/sample.ts FOLDER SEED');
  process.exit(2);
}

const shuffled = (await loadOrders(folder))
  .flatMap(({ requests, ...rest }) =>
    requests.map((request) => ({ ...rest, request, key: hash('sha1', `${seed} ${request.id}`) })),
  )
  .sort((a, b) => a.key.localeCompare(b.key));

let printed = 0;
for (const { source, request, findMedication } of shuffled) {
  const reading = readOutsideOrder(request, findMedication);
  if (reading.outcome !== 'ready') continue;
  const { originalText, drug, phases, routes, frequency, instructions } = reading.content;
  const from = String(phases[0]?.startsAt);
  const zone = zoneAround(newYork.name, from);
  const doses = scheduledDoses(
    { phases, firstSeenAt: from, pauses: [] },
    { from, to: addHours(from, 24) },
    zone,
  );
  const parts = [
    drug.ingredients.map(({ name }) => name).join('+'),
    phases.map(({ dosing }) => writeDosing(dosing)).join(', '),
    routes.join('/'),
    frequency,
    doses.map(({ dueAt }) => wallClock(dueAt, zone).time).join(' '),
    instructions,
  ];
  console.log(`${++printed} ${source}: ${originalText}`.replaceAll('\n', ' | '));
  console.log(`   → ${parts.filter(Boolean).join(' · ')}`.replaceAll('\n', ' | '));
  if (printed === SIZE) break;
}
