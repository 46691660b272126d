import type { Id } from '@bedside/clinical/fields';
import { getUserSessions, reportLostPhone, type UserSession } from '@bedside/contract/staff';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Question } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { t } from './strings';
import { USERS } from './use-users';

function SessionRow({
  userSession,
  onReportLost,
}: {
  userSession: UserSession;
  onReportLost: () => void;
}): ReactNode {
  const { startedAt, state } = userSession;
  const when = useTimes().when(startedAt);
  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="strong">{t('signedInAt', { when })}</Text>
        <Text variant="caption" color={state === 'signed-in' ? 'pass' : 'muted'}>
          {t(`state.${state}`)}
        </Text>
      </Stack>
      {state !== 'lost-phone' && (
        <Button
          kind="secondary"
          label={t('lostPhone')}
          spokenLabel={t('lostPhoneAt', { when })}
          onPress={onReportLost}
        />
      )}
    </Row>
  );
}

export function UserSessions({ userId }: { userId: Id }): ReactNode {
  const { session } = useRuntime();
  const query = useQuery(`${USERS}/${userId}/sessions`, getUserSessions, { userId });
  const [selectedId, setSelectedId] = useState<Id | null>(null);
  const reportLost = async (sessionId: Id): Promise<void> => {
    await session.call(reportLostPhone, { sessionId });
    await query.refresh();
    setSelectedId(null);
  };
  return (
    <Section title={t('sessions')}>
      <Loaded query={query}>
        {({ sessions }) => (
          <Card>
            {sessions.length === 0 && <Text color="muted">{t('noSessions')}</Text>}
            {sessions.map((userSession) => (
              <SessionRow
                key={userSession.id}
                userSession={userSession}
                onReportLost={() => setSelectedId(userSession.id)}
              />
            ))}
          </Card>
        )}
      </Loaded>
      {selectedId !== null && (
        <Question
          title={t('lostTitle')}
          message={t('lostMessage')}
          confirmLabel={t('lostConfirm')}
          onConfirm={() => reportLost(selectedId)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
