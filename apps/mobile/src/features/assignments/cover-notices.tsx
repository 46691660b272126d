import type { Patient } from '@bedside/clinical/patients';
import type { BreakCover } from '@bedside/contract/assignments';
import Coffee from 'lucide-react-native/icons/coffee';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Pill } from '../../ui/pill';
import { Question } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { t } from './strings';
import { useCovers, useDuty } from './use-duty';

function MyBreak({ cover }: { cover: BreakCover }): ReactNode {
  const [{ act }, { now, when }] = [useCovers(), useTimes()];
  const { state, acceptedAt } = cover;
  if (state === 'ended') return null;
  const words = { name: cover.cover.displayName, when: when(acceptedAt ?? now) };
  return (
    <Notice
      tone={state === 'covering' ? 'info' : 'caution'}
      icon={Coffee}
      title={t(`mine.${state}`, words)}
      message={t(`mine.${state}.help`, words)}
    >
      <Button
        tone={state === 'covering' ? 'info' : 'caution'}
        label={t(`mine.${state}.end`)}
        onPress={() => act(cover, 'end')}
      />
    </Notice>
  );
}

function TheirBreak({ cover }: { cover: BreakCover }): ReactNode {
  const [{ act }, { when }] = [useCovers(), useTimes()];
  const [isAsking, setAsking] = useState(false);
  const name = cover.nurse.displayName;
  return cover.acceptedAt ? (
    <Notice
      tone="info"
      icon={Coffee}
      title={t('theirs.covering', { name })}
      message={t('theirs.covering.help', { when: when(cover.acceptedAt) })}
    >
      <Button kind="quiet" label={t('handBack')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          title={t('handBackTitle', { name })}
          message={t('handBackHelp')}
          confirmLabel={t('handBack')}
          onConfirm={() => act(cover, 'end')}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  ) : (
    <Notice tone="info" icon={Coffee} title={t('theirs.asked', { name })} message={t('theirs.asked.help')}>
      <Row>
        <Button grow kind="quiet" label={t('decline')} onPress={() => act(cover, 'decline')} />
        <Button grow label={t('accept')} onPress={() => act(cover, 'accept')} />
      </Row>
    </Notice>
  );
}

export function CoverNotices(): ReactNode {
  const { mine, theirs } = useCovers();
  if (!mine && theirs.length === 0) return null;
  return (
    <Stack gap="s" style={{ paddingBottom: space.s }}>
      {mine && <MyBreak cover={mine} />}
      {theirs.map((cover) => (
        <TheirBreak key={cover.id} cover={cover} />
      ))}
    </Stack>
  );
}

/** Tells a colleague's patients from the user's own. */
export function CoveredPill({ patient }: { patient: Patient }): ReactNode {
  const duty = useDuty().data;
  const nurseId = duty?.coveredPatients.find(({ id }) => id === patient.id)?.nurseId;
  const nurse = duty?.covers.find((cover) => cover.nurse.id === nurseId)?.nurse;
  return nurse && <Pill icon={Coffee} label={t('coveredFor', { name: nurse.displayName })} />;
}
