import { parseArgs } from 'node:util';
import { type MutationName, mutations } from './mutations.ts';

const USAGE = `Usage: npm run test:faults -- [OPTION]...
  --records COUNT        records to write (default: 10000)
  --phones COUNT         simulated phones (default: 20)
  --seed INTEGER         seed of the records and the faults (default: 1)
  --conditional-create   let the hospital offer conditional create
  --without SAFEGUARD    remove ${Object.keys(mutations).join(' or ')}, so that the run must fail`;

export interface RunOptions {
  recordCount: number;
  phoneCount: number;
  seed: number;
  hasConditionalCreate: boolean;
  mutation: MutationName | undefined;
}

function parseInteger(option: string, text: string, min: number, max: number): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`${option} must be an integer from ${min} to ${max}, not "${text}".`);
}

function parseMutation(name: string | undefined): MutationName | undefined {
  if (name === undefined || Object.hasOwn(mutations, name)) return name as MutationName | undefined;
  throw new Error(`--without names an unknown safeguard: "${name}".`);
}

/** Exits with status 2 if an argument is invalid. */
export function parseOptions(): RunOptions {
  try {
    const { values } = parseArgs({
      options: {
        records: { type: 'string', default: '10000' },
        phones: { type: 'string', default: '20' },
        seed: { type: 'string', default: '1' },
        'conditional-create': { type: 'boolean', default: false },
        without: { type: 'string' },
      },
    });
    return {
      // Fewer records would leave too little traffic for every kind of fault to occur.
      recordCount: parseInteger('--records', values.records, 400, 100_000),
      phoneCount: parseInteger('--phones', values.phones, 1, 100),
      seed: parseInteger('--seed', values.seed, 0, 2 ** 32),
      hasConditionalCreate: values['conditional-create'],
      mutation: parseMutation(values.without),
    };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}
