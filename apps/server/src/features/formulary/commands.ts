import { type Damage, normalisedCodes, type PackCode, readPackCode } from '@bedside/clinical/barcodes';
import { Command } from 'commander';
import { Problem } from '../../problem.ts';

const damageCauses: Record<Damage, string> = {
  'check-digit': 'its check digit is wrong',
  malformed: 'it is cut short, or holds a field that GS1 does not allow',
  'expiry-date': 'its expiry date is not a date',
  'no-product': 'it is a GS1 code without a product number (01)',
};

function readOrExplain(text: string): PackCode {
  const reading = readPackCode(text);
  if (reading.kind === 'damaged')
    throw new Problem('invalid', `The code cannot be read: ${damageCauses[reading.cause]}.`);
  if (reading.kind === 'other') {
    throw new Problem(
      'invalid',
      'This is not a pack code: it is no NDC, UPC-A, EAN-13, GTIN-14 or GS1 code.',
    );
  }
  if (reading.pack.gtin) return reading.pack;
  throw new Problem(
    'invalid',
    `This 11-digit NDC is ambiguous: a pack may carry ${normalisedCodes(text).join(' or ')}.`,
  );
}

function describe({ gtin, ndc, lot, serial, expires }: PackCode): string {
  return Object.entries({ GTIN: gtin, NDC: ndc, Lot: lot, Serial: serial, Expires: expires })
    .map(([label, value]) => `${label.padEnd(9)}${value ?? 'none'}`)
    .join('\n');
}

const barcode = new Command('barcode')
  .description("Show what a pack's barcode holds, or why it will not scan. Needs no database.")
  .argument('<text>', 'the code as scanned or printed; type a GS1 separator as <GS>')
  .option('--json', 'print JSON')
  .action((text: string, { json }: { json?: true }) => {
    const pack = readOrExplain(text.replace(/<GS>/gi, '\u001d'));
    process.stdout.write(`${json ? JSON.stringify(pack) : describe(pack)}\n`);
  });

export const formularyCommands: Command[] = [barcode];
