import { idSchema, text } from '@bedside/clinical/fields';
import { daySchema, instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const auditOutcomeSchema = z.enum(['ok', 'mismatch', 'override', 'refused']);
export type AuditOutcome = z.infer<typeof auditOutcomeSchema>;

const auditFilterSchema = z.object({
  staffId: idSchema.optional(),
  mrn: text(200).optional(),
  outcome: auditOutcomeSchema.optional(),
  /** Both days are inclusive, in facility time. */
  firstDay: daySchema.optional(),
  lastDay: daySchema.optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

const auditRowSchema = z.object({
  id: idSchema,
  at: instantSchema,
  receivedAt: instantSchema,
  title: z.string(),
  outcome: auditOutcomeSchema,
  actorName: z.string(),
  unitName: z.string().nullable(),
  mrn: z.string().nullable(),
  /** Always null for an administrator. */
  patientName: z.string().nullable(),
  details: z.array(z.string()),
});
export type AuditRow = z.infer<typeof auditRowSchema>;

const cursorSchema = auditRowSchema.pick({ at: true, id: true });
export type AuditCursor = z.infer<typeof cursorSchema>;

export const searchAudit = endpoint({
  method: 'POST',
  path: '/api/audit/search',
  summary: "A page of the audit trail, newest first: the facility's, or that of a charge nurse's units.",
  input: auditFilterSchema.extend({ cursor: cursorSchema.optional() }),
  output: z.object({ rows: z.array(auditRowSchema), nextCursor: cursorSchema.nullable() }),
});

export const exportAudit = endpoint({
  method: 'POST',
  path: '/api/audit/export',
  summary: 'Every audit entry that matches a search, as CSV.',
  input: auditFilterSchema,
  output: z.object({ csv: z.string() }),
});

const ratioSchema = z.object({ count: z.int(), total: z.int() });
export type Ratio = z.infer<typeof ratioSchema>;

const safetyWeekSchema = z.object({
  /** A Monday, in facility time. */
  firstDay: daySchema,
  bandScans: ratioSchema,
  drugScans: ratioSchema,
  onTimeDoses: ratioSchema,
  roundsKept: ratioSchema,
  acknowledgedAlerts: ratioSchema,
  medianAcknowledgeSeconds: z.number().nullable(),
  nearMissCount: z.int(),
  overrideCount: z.int(),
});
export type SafetyWeek = z.infer<typeof safetyWeekSchema>;

const labelCountSchema = z.object({ label: z.string(), count: z.int() });
export type LabelCount = z.infer<typeof labelCountSchema>;

const safetyReportSchema = z.object({
  /** Oldest first. The last is the current week. */
  weeks: z.array(safetyWeekSchema),
  nearMisses: z.array(labelCountSchema),
  overrides: z.array(labelCountSchema),
});
export type SafetyReport = z.infer<typeof safetyReportSchema>;

export const getSafetyReport = endpoint({
  method: 'GET',
  path: '/api/units/:unitId/safety-report',
  summary: "A unit's safety figures by week. They identify no patient and no nurse.",
  input: z.object({ unitId: idSchema }),
  output: safetyReportSchema,
});
