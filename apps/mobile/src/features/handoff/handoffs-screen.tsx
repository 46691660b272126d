import type { Patient } from '@bedside/clinical/patients';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpen } from '../../shell/routes';
import { LinkCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Pill } from '../../ui/pill';
import { Body, Header, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { t } from './strings';
import { type OwnHandoff, useHandoffs } from './use-handoffs';

function Group({ title, handoffs }: { title: string; handoffs: OwnHandoff[] }): ReactNode {
  const open = useOpen();
  if (handoffs.length === 0) return null;
  return (
    <Section title={title}>
      {handoffs.map(({ patientId, patient: { room, name }, words, acceptedAt }) => (
        <LinkCard
          key={patientId}
          title={t('patientInRoom', { room, name })}
          detail={words}
          onPress={() => open({ name: 'Handoff', params: { patientId } })}
        >
          {acceptedAt && <Icon of={CircleCheck} color="pass" />}
        </LinkCard>
      ))}
    </Section>
  );
}

export function HandoffsScreen(): ReactNode {
  const query = useHandoffs();
  return (
    <Screen>
      <Header title={t('title')} />
      <Loaded query={query}>
        {(handoffs) => (
          <Body onRefresh={query.refresh}>
            {handoffs.length === 0 && (
              <EmptyState icon={ArrowLeftRight} title={t('none')} message={t('noneHelp')} />
            )}
            <Group title={t('incoming')} handoffs={handoffs.filter(({ isIncoming }) => isIncoming)} />
            <Group title={t('outgoing')} handoffs={handoffs.filter(({ isIncoming }) => !isIncoming)} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

export function HandoffNotice(): ReactNode {
  const open = useOpen();
  const due = useHandoffs().data?.filter(({ isDue }) => isDue) ?? [];
  const count = due.filter(({ isIncoming }) => isIncoming).length;
  if (due.length === 0) return null;
  return (
    <View style={{ paddingBottom: space.s }}>
      <LinkCard
        icon={ArrowLeftRight}
        title={count > 0 ? t('toTake', { count }) : t('toGive', { count: due.length })}
        onPress={() => open({ name: 'Handoffs' })}
      />
    </View>
  );
}

export function HandoffPill({ patient }: { patient: Patient }): ReactNode {
  const handoff = useHandoffs().data?.find(({ patientId }) => patientId === patient.id);
  const isNews = handoff?.isIncoming ? handoff.isDue : Boolean(handoff?.acceptedAt);
  return handoff && isNews && <Pill icon={ArrowLeftRight} label={handoff.words} />;
}
