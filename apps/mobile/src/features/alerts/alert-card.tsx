import { type Alert, allowedActions, isSilent, ROUNDING } from '@bedside/clinical/alerts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { AlertSummary } from './alert-summary';
import { t } from './strings';
import type { Answering } from './use-alerts';

type AnswerProps = Answering & { alert: Alert };

export function AlertActions({ alert, act, pausedStyle }: AnswerProps): ReactNode {
  return (
    <Row wrap style={pausedStyle}>
      {allowedActions[alert.state].map((action) => (
        <Button
          // The list reuses its rows, and a spinner must not pass to another alert's button.
          key={alert.id + action}
          grow
          kind={action === 'acknowledge' && !isSilent(alert) ? 'primary' : 'secondary'}
          label={t(`action.${action}`)}
          onPress={() => act(alert, action)}
        />
      ))}
    </Row>
  );
}

export function AlertCard({ alert, ...answering }: AnswerProps): ReactNode {
  const open = useOpen();
  const { patientId } = alert;
  const isActive = alert.state !== 'resolved';
  return (
    <Card role="article" aria-label={alert.words}>
      <Tappable onPress={() => open({ name: 'Alert', params: { alertId: alert.id } })}>
        <Row>
          <Stack grow>
            <AlertSummary alert={alert} />
          </Stack>
          <Icon of={ChevronRight} color="muted" size={20} />
        </Row>
      </Tappable>
      {isActive && patientId && alert.type === ROUNDING && (
        <Button
          label={t('chartRound')}
          onPress={() => open({ name: 'DocumentCare', params: { patientId, form: 'rounding' } })}
        />
      )}
      {isActive && <AlertActions alert={alert} {...answering} />}
    </Card>
  );
}
