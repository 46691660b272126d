import { type MilkContainer, type MilkLife, milkProblem } from '@bedside/clinical/infants';
import { policy } from '@bedside/clinical/policy';
import { minutesBetween } from '@bedside/clinical/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Milk from 'lucide-react-native/icons/milk';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { Card } from '../../ui/card';
import { formatDuration, useTimes } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { writeState } from './milk-label';
import { t } from './strings';
import { writeVolume } from './volume';

const storageIcons = { fresh: Milk, refrigerated: Refrigerator, frozen: Snowflake, thawed: Droplet };

function ExpiryPill({ container }: { container: MilkContainer }): ReactNode {
  const [{ now, when }, { clock }] = [useTimes(), useRuntime()];
  const problem = milkProblem(container, now);
  if (problem === 'expired') return <Pill tone="stop" icon={OctagonX} label={t('state.expired')} />;
  if (problem && problem !== 'frozen') return <Pill label={t(`state.${problem}`)} />;
  if (!clock.isVerified) return <Pill tone="caution" icon={Clock} label={t('unverified')} />;
  const minutesLeft = minutesBetween(now, container.expiresAt);
  const tone = minutesLeft <= policy.milkHours.fresh * 60 ? 'caution' : 'neutral';
  const label = t('timeLeft', { duration: formatDuration(minutesLeft), when: when(container.expiresAt) });
  return <Pill tone={tone} icon={Clock} label={label} />;
}

interface MilkCardProps {
  container: MilkContainer;
  /** It has passed the checks for a feeding. */
  isPassed?: boolean;
  onPress?: () => void;
}

export function MilkCard({ container, isPassed, onPress }: MilkCardProps): ReactNode {
  const { when } = useTimes();
  const { storage, volumeMl, barcode, expressedAt } = container;
  return (
    <Card tone={isPassed ? 'pass' : undefined} onPress={onPress}>
      <Row gap="m">
        <Icon of={isPassed ? CircleCheck : storageIcons[storage]} color={isPassed ? 'pass' : 'action'} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            {isPassed && (
              <Text variant="strong" color="pass">
                {t('rightMilk')}
              </Text>
            )}
            <Text variant="strong">
              {t('left', { volume: writeVolume(volumeMl) })} · {writeState(container)}
            </Text>
            {!isPassed && (
              <Text variant="caption" color="muted">
                {t('milkOrigin', { barcode, expressed: when(expressedAt) })}
              </Text>
            )}
          </Stack>
          <Row>
            <ExpiryPill container={container} />
          </Row>
        </Stack>
        {onPress && <Icon of={ChevronRight} color="muted" size={20} />}
      </Row>
    </Card>
  );
}

/** What a form's entries would make of the milk's expiry. */
export function ExpiryPreview({ life: { expiresAt } }: { life: MilkLife }): ReactNode {
  const { now, when } = useTimes();
  return expiresAt > now ? (
    <Notice tone="info" icon={Clock} title={t('willExpire', { when: when(expiresAt) })} />
  ) : (
    <Notice tone="stop" title={t('alreadyExpired', { when: when(expiresAt) })} message={t('neverFed')} />
  );
}
