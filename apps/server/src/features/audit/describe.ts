import type { AuditRow } from '@bedside/contract/audit';
import type { CallerContext } from '../../context.ts';
import type { AuditDetail } from './audit.ts';
import { getLabel } from './labels.ts';

interface StoredEvent extends Omit<AuditRow, 'title' | 'details' | 'actorName'> {
  action: string;
  detail: AuditDetail;
  actorName: string | null;
}

/** Maps a key of `detail` to its display text. A key without a formatter is never shown. */
type DetailFormatters = Record<string, (value: string) => string>;

const administrativeFormatters: DetailFormatters = {
  name: (name) => name,
  role: (role) => `Role: ${getLabel(role)}`,
  previousRole: (role) => `Previous role: ${getLabel(role)}`,
  subject: (subject) => `Account: ${subject}`,
  units: (names) => `Units: ${names || 'none'}`,
  badgeChange: (change) => `Badge ${change}`,
  expires: (day) => `Last day: ${day}`,
  operation: (summary) => `Request: ${summary}`,
  cause: getLabel,
  rowCount: (count) => `Entries: ${count}`,
};

const clinicalFormatters: DetailFormatters = {
  status: getLabel,
  priority: (priority) => `${getLabel(priority)} priority`,
  room: (room) => `Room ${room}`,
  reason: (reason) => `Reason: ${reason}`,
  note: (note) => note,
};

function formatFields(detail: AuditDetail, formatters: DetailFormatters): string[] {
  return Object.entries(formatters).flatMap(([key, format]) => {
    const value = detail[key];
    return typeof value === 'string' || typeof value === 'number' ? [format(String(value))] : [];
  });
}

function formatDetails(detail: AuditDetail, includesClinical: boolean): string[] {
  const { overrides = [], flags = [], refusals = [] } = detail;
  const administrative = formatFields(detail, administrativeFormatters);
  if (!includesClinical) {
    return [...administrative, ...[...overrides, ...refusals].map(({ code }) => getLabel(code))];
  }
  return [
    ...administrative,
    ...formatFields(detail, clinicalFormatters),
    ...overrides.map(({ code, message }) => `${getLabel(code)}: ${message}`),
    ...[...flags, ...refusals].map(({ message }) => message),
  ];
}

function formatTitle(action: string, { kind, enteredInError }: AuditDetail): string {
  if (action !== 'correction' || typeof kind !== 'string') return getLabel(action);
  return `${enteredInError === true ? 'Entered in error' : 'Correction'}: ${getLabel(kind)}`;
}

/** An administrator gets the MRN, but no patient name, reading or text that a nurse typed. */
export function describeEvent(
  { caller }: CallerContext,
  { action, detail, ...event }: StoredEvent,
): AuditRow {
  const includesClinical = caller.role !== 'admin';
  return {
    ...event,
    title: formatTitle(action, detail),
    actorName: event.actorName ?? (action === 'sign-in' ? 'Unknown account' : 'Server'),
    patientName: includesClinical ? event.patientName : null,
    details: formatDetails(detail, includesClinical),
  };
}
