import { text } from '@bedside/clinical/fields';
import { daySchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const submitLicence = endpoint({
  method: 'POST',
  path: '/api/licence',
  summary: "Activate or renew the facility's licence with a key that the publisher signed.",
  // Mail clients wrap long lines, and a key holds no whitespace of its own.
  input: z.object({ licenceKey: text(2000).overwrite((key) => key.replace(/\s/g, '')) }),
  output: z.object({ licenseExpires: daySchema }),
});
