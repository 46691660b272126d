import { idSchema } from '@bedside/clinical/fields';
import { z } from 'zod';
import type { CallerContext } from '../../context.ts';
import { AuditedProblem, NotPermitted, Problem } from '../../problem.ts';
import { findPatient } from '../patients/queries.ts';
import { audit } from './audit.ts';

const pathIdsSchema = z.object({ patientId: idSchema, unitId: idSchema }).partial().catch({});

interface RefusedRequest {
  route: string;
  /** The endpoint's summary. */
  operation: string | undefined;
  /** Unvalidated: a role check fails before the path parameters are parsed. */
  params: unknown;
}

/** Audits `error` if it is a refusal. Its message is left out, because it can name a patient. */
export async function auditRefusal(
  ctx: CallerContext,
  error: unknown,
  { params, ...detail }: RefusedRequest,
): Promise<void> {
  const isRefusal = error instanceof Problem && ['not-permitted', 'refused', 'conflict'].includes(error.code);
  if (!isRefusal || error instanceof AuditedProblem) return;
  const pathIds = pathIdsSchema.parse(params);
  const patientId = (error instanceof NotPermitted ? error.patientId : null) ?? pathIds.patientId;
  const patient = patientId ? await findPatient(ctx, ctx.caller.facility.id, patientId) : undefined;
  await audit(ctx, {
    action: error instanceof NotPermitted ? 'access' : 'refused-request',
    outcome: 'refused',
    patientId: patient?.id,
    unitId: patient?.unitId ?? ctx.caller.unitIds.find((id) => id === pathIds.unitId),
    detail,
  });
}
