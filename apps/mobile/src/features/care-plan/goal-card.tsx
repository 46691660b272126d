import { carePlanFacts, type OpenGoal } from '@bedside/clinical/care-plan';
import type { Id } from '@bedside/clinical/fields';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import type { Draft } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { t } from './strings';

interface GoalCardProps {
  patientId: Id;
  goal: OpenGoal;
  onChart: (draft: Draft, savedMessage: string) => Promise<void>;
}

export function GoalCard({ patientId, goal: { id: goalId, title }, onChart }: GoalCardProps): ReactNode {
  const [isClosing, setClosing] = useState(false);
  return (
    <>
      <LinkCard icon={Target} title={title} onPress={() => setClosing(true)} />
      {isClosing && (
        <Sheet title={t('howGoalEnded')} onClose={() => setClosing(false)}>
          <Text>{title}</Text>
          {carePlanFacts['goal-outcome'].shape.state.options.map((state) => (
            <Button
              key={state}
              kind={state === 'met' ? 'primary' : 'secondary'}
              label={t(`goal.${state}`)}
              onPress={() =>
                onChart(
                  { kind: 'goal-outcome', patientId, body: { goalId, title, state }, dependsOn: [goalId] },
                  t(`goal.${state}`),
                )
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
