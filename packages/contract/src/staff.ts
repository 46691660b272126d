import { staffMemberSchema } from '@bedside/clinical/staff';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const STAFF: Hint = 'staff';

export const getStaff = endpoint({
  method: 'GET',
  path: '/api/staff',
  summary: "The whole facility's staff, since any of its nurses can witness a dose.",
  input: nothing,
  output: z.object({ staff: z.array(staffMemberSchema) }),
});
