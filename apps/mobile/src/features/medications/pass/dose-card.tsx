import { writeDecimal } from '@bedside/clinical/amounts';
import { type Finding, isStop, openFindings, rightOf, stateOfRight } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { signal } from '../../../platform/signal';
import { useOpen } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { type Times, useTimes } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Tappable } from '../../../ui/tappable';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { routeLabel, writeDosing, writeRange, writeRoutes } from '../../orders/wording';
import { Instructions, LastDose } from '../order-context';
import { t } from '../strings';
import { joinDetails, nameOf, writeAmount, writeMeasure } from '../wording';
import { DoseEntries } from './dose-entries';
import { FindingNotice } from './finding-notice';
import { type CheckedLine, isScanned, type Pass } from './pass';
import { RightsStrip } from './rights-strip';
import { useClaim } from './use-claim';

function writeSummary(
  { order, phase, ordered, dose, route, slot, findings }: CheckedLine,
  times: Times,
): string {
  const isSettled = dose && !findings.some((finding) => rightOf(finding) === 'dose');
  const wanted = ordered?.range ? writeRange(ordered.range) : phase && writeDosing(phase.dosing);
  return joinDetails(
    isSettled ? writeAmount(dose) : wanted,
    route ? routeLabel(route) : writeRoutes(order.routes),
    slot && t('wasDue', { when: times.when(slot.dueAt) }),
  );
}

/** How the dose follows from the weight or the glucose. */
function writeArithmetic({ phase, ordered }: CheckedLine, times: Times): string | null {
  if (!phase || !ordered?.basis) return null;
  const value = writeDecimal(ordered.basis.value);
  const values = {
    when: times.when(ordered.basis.at),
    dose: ordered.range ? writeRange(ordered.range) : t('noScaleDose'),
  };
  return phase.dosing.kind === 'per-kilogram'
    ? t('byWeight', { ...values, weight: value, dosing: writeDosing(phase.dosing) })
    : t('byGlucose', { ...values, value });
}

/** A dose that passed can be stopped from afar, by a hold or another nurse, while the phone is out of sight. */
function useLateStop(pass: Pass, { attempt, findings }: CheckedLine): void {
  const isStopped =
    isScanned(attempt) &&
    findings.some((finding) => isStop(finding) && !['dose', 'route'].includes(rightOf(finding)));
  useEffect(() => {
    if (isStopped && pass.state.getState().stage === 'scanning') signal('stop');
  }, [pass, isStopped]);
}

interface DoseCardProps {
  pass: Pass;
  chart: Chart;
  check: CheckedLine;
  /** What stands against the whole pass. */
  bedside: Finding[];
}

/** One dose with its seven rights. It is green, and no taller than it need be, once nothing is left to do. */
export function DoseCard({ pass, chart, check, bedside }: DoseCardProps): ReactNode {
  const [open, times] = [useOpen(), useTimes()];
  const [isEditing, setEditing] = useState(false);
  useClaim(pass, check);
  useLateStop(pass, check);

  const { attempt, order, measure, needs } = check;
  const { id, orderId, dueAt, overrides } = attempt;
  const findings = [...bedside, ...check.findings];
  const stop = check.findings.find(isStop);
  const isOwnEntry = stop !== undefined && ['dose', 'route'].includes(rightOf(stop));
  const arithmetic = writeArithmetic(check, times);
  const isReady = openFindings(findings, overrides).length === 0;
  const withhold = (): void => {
    pass.remove(id);
    open({ name: 'DoseWithheld', params: { patientId: order.patientId, orderId, dueAt } });
  };

  return (
    <Card
      role="article"
      aria-label={order.drugName}
      tone={findings.length === 0 ? 'pass' : undefined}
      style={isReady && styles.compact}
    >
      <Stack gap="none">
        <Tappable
          aria-label={t('options', { drug: order.drugName })}
          aria-expanded={isEditing}
          onPress={() => setEditing(!isEditing)}
        >
          <Row>
            <Stack gap="none" grow>
              <Text variant="strong">{nameOf(order)}</Text>
              <Text variant="label" color="muted">
                {writeSummary(check, times)}
              </Text>
            </Stack>
            <Icon of={isEditing ? ChevronUp : ChevronDown} color="muted" size={20} />
          </Row>
        </Tappable>
        <RightsStrip stateOf={(right) => stateOfRight(right, findings, overrides)} />
      </Stack>
      {arithmetic && <Text variant="label">{arithmetic}</Text>}
      {measure && !stop && (check.isPartial || attempt.packs.length > 1) && (
        <Text variant="title" color="action">
          {writeMeasure(measure)}
        </Text>
      )}
      {needs.indication && <LastDose dose={check.lastDose} />}
      {(stop ? [stop] : check.findings).map((finding) => (
        <FindingNotice
          key={finding.code}
          finding={finding}
          check={check}
          onOverride={(changed) => pass.change(id, { overrides: changed })}
        />
      ))}
      {!stop && <Instructions order={order} chart={chart} />}
      {isScanned(attempt) && (!stop || isOwnEntry) && (
        <DoseEntries
          chart={chart}
          check={check}
          isEditing={isEditing}
          onChange={(changes) => pass.change(id, changes)}
        />
      )}
      {(isEditing || stop) && (
        <Row>
          <Button grow kind="secondary" label={t('putBack')} onPress={() => pass.remove(id)} />
          <Button grow kind="secondary" label={t('withhold')} onPress={withhold} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ compact: { paddingTop: space.xs, paddingBottom: space.s } });
