import { shiftReported } from '@bedside/clinical/handoff';
import { handoffBefore } from '@bedside/clinical/assignments';
import { currentRecords } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useAlertsQuery } from '../alerts/use-alerts';
import { AgedAlertPill } from '../board/bed-card';
import { News2Pill } from '../observations/vitals/news2-card';
import { PatientScreen } from '../patients/patient-screen';
import { RecordCard } from '../records/record-card';
import { sbarParts, type Topic, writeSbar } from './sbar';
import { t } from './strings';
import { useHandoffs } from './use-handoffs';

function TopicLines({ title, lines, children }: PropsWithChildren<Topic>): ReactNode {
  const isEmpty = lines.length === 0 && !children;
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text variant="label" color="muted">
        {isEmpty ? t('nothing', { title }) : title}
      </Text>
      {children}
      {lines
        .map((line) => (typeof line === 'string' ? { words: line } : line))
        .map(({ at, words, isCaution }, index) => (
          <Row key={index} top>
            {at ? (
              <Text variant="strong" color={isCaution ? 'caution' : 'action'} style={styles.time}>
                {at}
              </Text>
            ) : null}
            <Text grow variant={isCaution ? 'strong' : 'body'} color={isCaution ? 'caution' : 'ink'}>
              {words}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

function OpenAlerts({ chart }: { chart: Chart }): ReactNode {
  const { data, error } = useAlertsQuery();
  const alerts = data?.alerts.filter(({ patientId }) => patientId === chart.patient.id) ?? [];
  return (
    <TopicLines
      title={t('alerts')}
      lines={data && !error ? [] : [{ words: t('alertsNotChecked'), isCaution: true }]}
    >
      {alerts.length > 0 && (
        <Row wrap gap="xs">
          {alerts.map((alert) => (
            <AgedAlertPill key={alert.id} alert={alert} />
          ))}
        </Row>
      )}
    </TopicLines>
  );
}

function Report({ chart }: { chart: Chart }): ReactNode {
  const [times, { facility }] = [useTimes(), useWorkingSet()];
  const sbar = writeSbar(chart, times, facility);
  // The note that this shift was handed stays in view through it.
  const since = handoffBefore(shiftReported(times.now, facility).startsAt);
  const notes = currentRecords(chart.records, 'handoff-note')
    .reverse()
    .filter(({ occurredAt }, index) => index === 0 || occurredAt >= since);
  return (
    <Body>
      {notes.map((note) => (
        <RecordCard key={note.id} record={note} />
      ))}
      {sbarParts.map((part) => (
        <Section key={part} title={t(part)}>
          <Card>
            <Stack>
              {part === 'situation' && <OpenAlerts chart={chart} />}
              {part === 'assessment' && (
                <Row>
                  <News2Pill chart={chart} />
                </Row>
              )}
              {sbar[part].map((topic) => (
                <TopicLines key={topic.title} {...topic} />
              ))}
            </Stack>
          </Card>
        </Section>
      ))}
    </Body>
  );
}

function Actions({ patientId }: { patientId: string }): ReactNode {
  const [open, navigation, { when }] = [useOpen(), useNavigation(), useTimes()];
  const handoff = useHandoffs().data?.find((one) => one.patientId === patientId);
  const note = {
    icon: SquarePen,
    label: t('writeNote'),
    onPress: () => open({ name: 'HandoffNote', params: { patientId } }),
  };
  const accept = async (): Promise<void> => {
    await handoff?.accept();
    toast.success(t('accepted'));
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <Footer>
      {handoff && (
        <Text variant="label" color={handoff.acceptedAt ? 'pass' : 'muted'} center>
          {handoff.words}
        </Text>
      )}
      {handoff?.isIncoming && !handoff.acceptedAt ? (
        <Row>
          <IconButton {...note} />
          <Button
            grow
            label={handoff.isDue ? t('accept') : t('acceptFrom', { when: when(handoff.opensAt) })}
            disabled={!handoff.isDue}
            onPress={accept}
          />
        </Row>
      ) : (
        <Button {...note} />
      )}
    </Footer>
  );
}

export function HandoffScreen({ route: { params } }: ScreenProps<'Handoff'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('title')}>
      {(chart) => (
        <>
          <Report chart={chart} />
          <Actions patientId={params.patientId} />
        </>
      )}
    </PatientScreen>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 44, maxWidth: '30%' } });
