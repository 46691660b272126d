import { type Spelling, writeSchedule } from '@bedside/clinical/orders';
import { forgetOrderSpelling, getOrderSpellings, ORDER_SPELLINGS } from '@bedside/contract/orders';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Body, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { t } from './strings';
import { writeRoutes } from './wording';

function SpellingCard({ taught, onForget }: { taught: Spelling; onForget: () => void }): ReactNode {
  const spelling = taught.spelling.toUpperCase();
  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{spelling}</Text>
          <Text color="muted">
            {taught.kind === 'route' ? writeRoutes(taught.meaning) : writeSchedule(taught.meaning)}
          </Text>
        </Stack>
        <Button
          kind="secondary"
          label={t('forget')}
          spokenLabel={t('forgetSpelling', { spelling })}
          onPress={onForget}
        />
      </Row>
    </Card>
  );
}

export function SpellingsScreen(): ReactNode {
  const { session } = useRuntime();
  const query = useQuery(ORDER_SPELLINGS, getOrderSpellings, {});
  const [chosen, setChosen] = useState<Spelling | null>(null);
  const forget = async ({ kind, spelling }: Spelling): Promise<void> => {
    await session.call(forgetOrderSpelling, { kind, spelling });
    await query.refresh();
    setChosen(null);
  };
  return (
    <Screen requiresNetwork>
      <Header title={t('spellings')} />
      <Loaded query={query}>
        {({ spellings }) => (
          <Body onRefresh={query.refresh}>
            {spellings.length === 0 && (
              <EmptyState icon={SpellCheck} title={t('noSpellings')} message={t('noSpellingsHelp')} />
            )}
            {spellings.map((taught) => (
              <SpellingCard
                key={taught.kind + taught.spelling}
                taught={taught}
                onForget={() => setChosen(taught)}
              />
            ))}
          </Body>
        )}
      </Loaded>
      {chosen && (
        <Question
          title={t('forgetSpelling', { spelling: chosen.spelling.toUpperCase() })}
          message={t('forgetHelp')}
          confirmLabel={t('forget')}
          onConfirm={() => forget(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
