import { type Alert, type AlertAction, type AlertEvent, HELP_CALL, ROUNDING } from '@bedside/clinical/alerts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Card, LinkCard, Section } from '../../ui/card';
import { LeaveGuard } from '../../ui/form';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { PatientScreen } from '../patients/patient-screen';
import { AlertActions } from './alert-card';
import { AlertSummary } from './alert-summary';
import { t } from './strings';
import { useAlert, useAnswering } from './use-alerts';

function Notified({ alert: { notifiedAt, notifiedUserIds } }: { alert: Alert }): ReactNode {
  const times = useTimes();
  const names = useStaff().flatMap(({ id, displayName }) =>
    notifiedUserIds.includes(id) ? displayName : [],
  );
  if (!notifiedAt || names.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      {t('notified', { when: times.when(notifiedAt), names: names.join(', ') })}
    </Text>
  );
}

function Links({ alert: { id, patientId, recordId, type, words } }: { alert: Alert }): ReactNode {
  const open = useOpen();
  const tab = type === ROUNDING ? 'rounding' : 'vitals';
  const thread = { patientId, contextType: 'alert', contextId: id, subject: words } as const;
  return (
    <Stack gap="s">
      {patientId && (
        <LinkCard
          icon={ClipboardList}
          title={t('openChart')}
          onPress={() => open({ name: 'Chart', params: { patientId, tab } })}
        />
      )}
      {patientId && recordId && type !== HELP_CALL && (
        <LinkCard
          icon={FileText}
          title={t('openRecord')}
          onPress={() => open({ name: 'Record', params: { patientId, recordId } })}
        />
      )}
      <LinkCard
        icon={MessageCircle}
        title={t('message')}
        onPress={() => open({ name: 'NewThread', params: thread })}
      />
    </Stack>
  );
}

function Step({ event: { action, at, by, note } }: { event: AlertEvent }): ReactNode {
  return (
    <Stack gap="none" role="listitem">
      <Text variant="strong">{t(`event.${action}`)}</Text>
      {note ? <Text>{note}</Text> : null}
      <Text variant="caption" color="muted">
        {useTimes().when(at)} · {by?.displayName ?? t('automatic')}
      </Text>
    </Stack>
  );
}

function AlertDetails({ alert, isUnderBanner }: { alert: Alert; isUnderBanner?: boolean }): ReactNode {
  const { act, pausedStyle } = useAnswering();
  const [note, setNote] = useState('');
  const isActive = alert.state !== 'resolved';
  const actWithNote = async (seen: Alert, action: AlertAction): Promise<void> => {
    await act(seen, action, note.trim() || undefined);
    setNote('');
  };
  return (
    <>
      <Body>
        <Card>
          <AlertSummary alert={alert} isUnderBanner={isUnderBanner} />
          <Notified alert={alert} />
        </Card>
        {isActive && <TextField label={t('note')} value={note} onChange={setNote} />}
        <Links alert={alert} />
        <Section title={t('history')}>
          <Card role="list" aria-label={t('history')}>
            {alert.history.map((event, index) => <Step key={index} event={event} />).reverse()}
          </Card>
        </Section>
      </Body>
      {isActive && (
        <Footer>
          <AlertActions alert={alert} act={actWithNote} pausedStyle={pausedStyle} />
        </Footer>
      )}
      <LeaveGuard isDirty={isActive && note !== ''} isDone={false} />
    </>
  );
}

export function AlertScreen({ route: { params } }: ScreenProps<'Alert'>): ReactNode {
  const query = useAlert(params.alertId);
  const alert = query.data;
  const patient = useWorkingSet().census.find(({ id }) => id === alert?.patientId);
  return alert && patient ? (
    <PatientScreen key={alert.id} patientId={patient.id} title={t('alert')}>
      {() => <AlertDetails alert={alert} isUnderBanner />}
    </PatientScreen>
  ) : (
    <Screen>
      <Header title={t('alert')} />
      <Loaded query={query}>{(loaded) => <AlertDetails key={loaded.id} alert={loaded} />}</Loaded>
    </Screen>
  );
}
