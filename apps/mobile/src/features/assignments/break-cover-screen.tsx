import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Body, Header, Screen } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { CoverNotices } from './cover-notices';
import { t } from './strings';
import { useCoverCandidates, useCovers } from './use-duty';

function Candidates(): ReactNode {
  const [query, { ask }, { assignedPatientIds }] = [useCoverCandidates(), useCovers(), useWorkingSet()];
  if (assignedPatientIds.length === 0) return <EmptyState icon={Coffee} title={t('nothingToCover')} />;
  if (!query.data) return <Unloaded query={query} />;
  if (query.data.colleagues.length === 0)
    return <EmptyState icon={Coffee} title={t('nobodyToAsk')} message={t('nobodyToAskHelp')} />;
  return (
    <Stack gap="s">
      <Text color="muted">{t('whoCovers')}</Text>
      {query.data.colleagues.map(({ id, displayName, patients }) => (
        <Card key={id}>
          <Row>
            <Stack gap="none" grow>
              <Text variant="strong">{displayName}</Text>
              <Text variant="caption" color="muted">
                {t('patients', { count: patients })}
              </Text>
            </Stack>
            <Button
              kind="secondary"
              label={t('ask')}
              spokenLabel={t('askPerson', { name: displayName })}
              onPress={() => ask(id)}
            />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

export function BreakCoverScreen(): ReactNode {
  const { mine, theirs } = useCovers();
  const mayAsk = (!mine || mine.state === 'declined') && theirs.every(({ state }) => state !== 'covering');
  return (
    <Screen requiresNetwork>
      <Header title={t('breakCover')} />
      <Body>
        <CoverNotices />
        {mayAsk && <Candidates />}
      </Body>
    </Screen>
  );
}
