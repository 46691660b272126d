import { readTypedDecimal } from '@bedside/clinical/amounts';
import {
  type FindingCode,
  givenRecords,
  isBag,
  isWitnessed,
  witnessSubject,
} from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { ReasonField } from '../../../ui/reason-field';
import { TextField } from '../../../ui/text-field';
import { writeRange } from '../../orders/wording';
import { RouteField, SiteField } from '../dose-fields';
import { headlineOf } from '../finding-words';
import { chips, t } from '../strings';
import { WitnessButton } from '../witness-button';
import { joinDetails, writeAmount, writeMeasure } from '../wording';
import type { CheckedLine, Line } from './pass';
import { useNearMiss } from './use-near-miss';

interface EntryProps {
  check: CheckedLine;
  onChange: (changes: Partial<Line>) => void;
}

function AmountEntry({ check, onChange }: EntryProps): ReactNode {
  const { attempt, order, ordered, dose, findings } = check;
  const nearMiss = useNearMiss(order.patientId);
  if (!ordered?.range) return null;
  const typed = readTypedDecimal(attempt.typedDose ?? '');
  const wrong = findings.find(({ code }) => code === 'wrong-dose');
  const wanted = t('orderedAmount', { amount: writeRange(ordered.range) });

  const type = (typedDose: string): void => {
    const read = readTypedDecimal(typedDose);
    onChange({ typedDose, dose: 'value' in read ? read.value : null });
  };
  const leave = (): void => {
    const [pack] = attempt.packs;
    if (wrong && pack) nearMiss(wrong, pack, order.id);
  };
  return (
    <TextField
      kind="decimal"
      label={t(isBag(check) ? 'rate' : 'dose')}
      unit={ordered.range.unit}
      hint={wanted}
      error={
        'problem' in typed && typed.problem !== 'empty'
          ? t(`amount.${typed.problem}`)
          : wrong && joinDetails(headlineOf(wrong), wanted)
      }
      value={attempt.typedDose ?? dose?.value ?? ''}
      onChange={type}
      onBlur={leave}
      selectTextOnFocus
    />
  );
}

/** Asks only for what the scans left open. With `isEditing`, what they filled in can be changed too. */
export function DoseEntries({
  chart,
  check,
  onChange,
  isEditing,
}: EntryProps & { chart: Chart; isEditing: boolean }): ReactNode {
  const { attempt, order, phase, dose, measure, route, needs, findings } = check;
  const has = (wanted: FindingCode): boolean => findings.some(({ code }) => code === wanted);
  const indication = phase?.schedule.kind === 'as-needed' ? phase.schedule.indication : null;
  const isRange = check.ordered?.range?.low !== check.ordered?.range?.high;
  const isAmountOpen = isRange || attempt.typedDose !== undefined || has('no-dose');
  return (
    <>
      {(isEditing || isAmountOpen) && <AmountEntry check={check} onChange={onChange} />}
      {(isEditing || order.routes.length !== 1 || has('wrong-route')) && (
        <RouteField
          ordered={order.routes}
          offersOthers={isEditing}
          error={has('wrong-route') ? headlineOf({ code: 'wrong-route' }) : undefined}
          value={route}
          onChange={(chosen) => onChange({ route: chosen, site: undefined })}
        />
      )}
      {needs.indication && (
        <ReasonField
          label={t('indication')}
          reasons={indication ? [indication] : chips('indications')}
          value={attempt.indication ?? ''}
          onChange={(chosen) => onChange({ indication: chosen })}
        />
      )}
      {(needs.site || isEditing) && (
        <SiteField
          route={check.course === 'patch' ? 'transdermal' : route}
          last={givenRecords(chart.records).findLast(({ body }) => body.orderId === order.id)?.body.site}
          value={attempt.site ?? ''}
          onChange={(site) => onChange({ site })}
        />
      )}
      {needs.witness && dose && !has('more-packs') && !has('wrong-dose') && (
        <WitnessButton
          patient={chart.patient}
          order={order}
          what={[writeAmount(dose), ...(measure ? [writeMeasure(measure)] : [])].join('\n')}
          subject={witnessSubject(attempt.id, order.id, dose)}
          witnessed={isWitnessed(check) ? attempt.witnessed : undefined}
          onWitness={(witnessed) => onChange({ witnessed })}
        />
      )}
    </>
  );
}
