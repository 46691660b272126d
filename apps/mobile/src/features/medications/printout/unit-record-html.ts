import { latestReading } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import escapeHtml from 'escape-html';
import type { Times } from '../../../ui/format';
import { formatAllergies, formatIdentifiers } from '../../patients/identity';
import { t as medicationText } from '../strings';
import { joinDetails } from '../wording';
import { formatDateTime, type OrderRow } from './order-rows';
import { t } from './strings';

interface PatientRecord {
  chart: Chart;
  rows: OrderRow[];
}

interface UnitRecord {
  unitName: string;
  printedBy: string;
  isClockVerified: boolean;
  censusReadAt: Instant;
  records: PatientRecord[];
  /** Patients of the unit whose chart is not in the cache. */
  missingPatients: Patient[];
}

const STYLE = `
  @page { margin: 12mm }
  body { margin: 0; font: 9.5pt/1.3 Helvetica, Arial, sans-serif; color: black; overflow-wrap: anywhere }
  h1, h2, h3, p { margin: 0 0 1.2mm; white-space: pre-line }
  h3 { font-size: 1em }
  table { width: 100%; margin-top: 3mm; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 1.5mm; border: 0.2mm solid black; text-align: left; vertical-align: top }
  tr { break-inside: avoid }
  aside { margin-top: 3mm; padding: 2mm; border: 0.8mm solid black }
  .patient { break-before: page }
  .patient tbody td:nth-child(3) p { padding-bottom: 5mm; border-bottom: 0.2mm dotted black }
`;

/** The only place where text enters the document, so that all of it is escaped. */
function renderText(tag: 'h1' | 'h2' | 'h3' | 'p' | 'th', ...texts: string[]): string {
  return texts.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');
}

function renderRow(...cellsHtml: string[]): string {
  return `<tr>${cellsHtml.map((html) => `<td>${html}</td>`).join('')}</tr>`;
}

function formatReadTime(instant: Instant, { zone, relative }: Times): { at: string; ago: string } {
  return { at: formatDateTime(instant, zone), ago: relative(instant) };
}

function describeDataAge({ readAt, patient }: Chart, times: Times): string[] {
  const chartAge = t('chartRead', formatReadTime(readAt, times));
  if (patient.externalId === null) return [chartAge];
  const { hospitalReadAt } = patient;
  return [
    chartAge,
    hospitalReadAt ? t('hospitalRead', formatReadTime(hospitalReadAt, times)) : t('hospitalUnread'),
  ];
}

export function formatPatient({ room, name }: Patient): string {
  return t('patient', { room, name });
}

function renderMissingPatients(patients: Patient[], { today }: Times): string {
  if (patients.length === 0) return '';
  const names = patients.map((patient) =>
    joinDetails(formatPatient(patient), formatIdentifiers(patient, today)),
  );
  return `<aside>
    ${renderText('h2', t('missing', { count: patients.length }))}
    ${renderText('p', t('missingHelp'))}
    ${renderText('h3', ...names)}
  </aside>`;
}

function renderCoverPage(unit: UnitRecord, times: Times): string {
  const rows = unit.records.map(({ chart }) =>
    renderRow(
      renderText('p', formatPatient(chart.patient)),
      renderText('p', ...describeDataAge(chart, times)),
    ),
  );
  return `${renderText('h1', t('heading', { unit: unit.unitName }))}
    ${renderText('p', t('printed', { at: formatDateTime(times.now, times.zone), name: unit.printedBy }))}
    ${unit.isClockVerified ? '' : renderText('h3', t('clockUnverified'))}
    ${renderText('p', t('censusRead', formatReadTime(unit.censusReadAt, times)))}
    ${renderMissingPatients(unit.missingPatients, times)}
    <table>
      <thead><tr>${renderText('th', t('column.patient'), t('column.age'))}</tr></thead>
      <tbody>${rows.join('')}</tbody>
    </table>`;
}

/** The patient's identity is in `thead`, which print engines repeat on each page of a long table. */
function renderPatientRecord({ chart, rows }: PatientRecord, times: Times): string {
  const weight = latestReading(chart.records, 'weight');
  const identifiers = joinDetails(
    formatIdentifiers(chart.patient, times.today),
    weight && t('weight', { value: weight.value, at: formatDateTime(weight.at, times.zone) }),
  );
  const rowsHtml = rows.map(({ title, details, history, dueDoses }) =>
    renderRow(
      renderText('h3', title) + renderText('p', ...details),
      renderText('p', ...history),
      renderText('p', ...dueDoses),
    ),
  );
  return `<table class="patient">
    <thead>
      <tr><td colspan="3">
        ${renderText('h2', formatPatient(chart.patient))}
        ${renderText('p', identifiers)}
        ${renderText('h3', formatAllergies(chart))}
        ${renderText('p', ...describeDataAge(chart, times))}
      </td></tr>
      <tr>${renderText('th', t('column.order'), t('column.past'), t('column.next'))}</tr>
    </thead>
    <tbody>${rowsHtml.join('') || renderRow(renderText('p', medicationText('noOrders')), '', '')}</tbody>
  </table>`;
}

/** A cover page, then each patient on a new page. It has no `title`, since print queues keep job titles. */
export function renderUnitRecord(unit: UnitRecord, times: Times): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <style>${STYLE}</style>
    ${renderCoverPage(unit, times)}
    ${unit.records.map((record) => renderPatientRecord(record, times)).join('')}`;
}
