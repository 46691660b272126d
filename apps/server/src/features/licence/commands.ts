import { createPrivateKey, type KeyObject } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { z } from 'zod';
import { describeFileError, parseWith, readInputFile } from '../../command-line.ts';
import { Problem } from '../../problem.ts';
import { facilityCodeSchema } from '../facility/set-up.ts';
import { generateSigningKey, signLicence } from './keys.ts';

const MAX_KEY_FILE_BYTES = 10_000;

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Write it as https://bedside.example.org' })
  .transform((url) => new URL(url).origin);

interface IssueOptions {
  key: string;
  facility: string;
  server: string;
  expires: string;
}

async function writeSigningKey(file: string): Promise<void> {
  const { privateKey, publicKey } = generateSigningKey();
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  // `wx` never overwrites: every installed server trusts the existing key.
  await writeFile(file, pem, { flag: 'wx', mode: 0o600 }).catch((error: unknown) => {
    throw new Problem('invalid', `Cannot create ${file}: ${describeFileError(error)}.`);
  });
  console.log(`LICENCE_PUBLIC_KEY=${publicKey}`);
}

function parsePrivateKey(pem: Buffer): KeyObject | null {
  try {
    return createPrivateKey(pem);
  } catch {
    return null;
  }
}

async function issueLicence({ key: keyFile, facility, server, expires }: IssueOptions): Promise<void> {
  const privateKey = parsePrivateKey(await readInputFile(keyFile, MAX_KEY_FILE_BYTES));
  if (privateKey?.asymmetricKeyType !== 'ed25519') {
    throw new Problem('invalid', `${keyFile} is not an Ed25519 private key from make-signing-key.`);
  }
  console.log(await signLicence({ facilityCode: facility, serverOrigin: server, expires }, privateKey));
}

export const licenceCommands: Command[] = [
  new Command('make-signing-key')
    .description('For the publisher: write a new private key, and print its public key. Needs no database.')
    .argument('<file>', 'where to write the private key')
    .action(writeSigningKey),
  new Command('issue-licence')
    .description('For the publisher: print a licence key for one facility. Needs no database.')
    .requiredOption('--key <file>', 'the private key from make-signing-key')
    .requiredOption('--facility <code>', 'the facility code', parseWith(facilityCodeSchema))
    .requiredOption('--server <url>', "the facility server's PUBLIC_URL", parseWith(originSchema))
    .requiredOption('--expires <day>', 'the last valid day', parseWith(z.iso.date('Write it as 2028-12-31')))
    .action(issueLicence),
];
