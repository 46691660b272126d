import { generateSigningKey, type Licence, signLicence } from '@bedside/server/features/licence/keys';

const { privateKey, publicKey } = generateSigningKey();

/** The software's publisher, with a signing key that is generated for each process. */
export const publisher = {
  publicKey,
  issueLicence: (licence: Licence): Promise<string> => signLicence(licence, privateKey),
};
