import { existsSync } from 'node:fs';
import { checkBarcodes } from './barcodes.ts';
import type { Check, Measure } from './check.ts';
import { checkHospitalLink } from './hospital-link.ts';
import { checkIngredients } from './ingredients.ts';
import { checkOrders } from './orders.ts';
import { checkPacks } from './packs.ts';

const checks = new Map<string, Check>([
  ['barcodes', checkBarcodes],
  ['hospital-link', checkHospitalLink],
  ['ingredients', checkIngredients],
  ['orders', checkOrders],
  ['packs', checkPacks],
]);

function isMet({ count, of, target }: Measure): boolean {
  if (!target) return true;
  return of > 0 && ('atLeast' in target ? count / of >= target.atLeast : count / of <= target.atMost);
}

function isFailure(measure: Measure): boolean {
  return !isMet(measure) && measure.count < (measure.knownMiss?.minimumCount ?? Infinity);
}

function describe(measure: Measure): string {
  const { source, name, count, of, target, knownMiss, notes = [] } = measure;
  const share = of === 0 ? '' : ` (${((100 * count) / of).toFixed(1)}%)`;
  const wanted = target && ('atLeast' in target ? `≥ ${target.atLeast * 100}%` : `≤ ${target.atMost * 100}%`);
  const verdict = wanted ? `, target ${wanted}: ${isMet(measure) ? 'met' : 'MISSED'}` : '';
  const lines = [`${source.padEnd(12)}${name}: ${count} of ${of}${share}${verdict}`, ...notes];
  if (knownMiss && !isMet(measure)) lines.push(`Known miss: ${knownMiss.reason}.`);
  return lines.join(`\n${' '.repeat(16)}`);
}

const [folder, ...only] = process.argv.slice(2);
if (!folder || !existsSync(folder) || only.some((name) => !checks.has(name))) {
  console.error(`Usage: npm run test:outside -- FOLDER [${[...checks.keys()].join('|')}]...`);
  process.exit(2);
}

for (const [name, check] of checks) {
  if (only.length > 0 && !only.includes(name)) continue;
  const measures = await check(folder);
  console.log(`\n# ${name}\n${measures.map(describe).join('\n')}`);
  if (measures.some(isFailure)) process.exitCode = 1;
}
