import { loadOf } from '@bedside/clinical/assignments';
import Baby from 'lucide-react-native/icons/baby';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import type { DragArea } from './drag';
import { t } from './strings';
import type { Bed } from './use-plan';

function writeNeeds({ doses, alerts }: { doses: number; alerts: number }): string {
  return [doses > 0 && t('doses', { count: doses }), alerts > 0 && t('alerts', { count: alerts })]
    .filter(Boolean)
    .join(' · ');
}

interface PatientTileProps {
  bed: Bed;
  nurseName: string | undefined;
  isChosen: boolean;
  onPress: () => void;
}

export function PatientTile({ bed, nurseName, isChosen, onPress }: PatientTileProps): ReactNode {
  const { colors, tones } = useTheme();
  const needs = writeNeeds(bed);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, styles.patient, { backgroundColor: isChosen ? tones.info.soft : colors.surface }]}
    >
      <Row gap="xs">
        <Stack gap="none" grow>
          <Text variant="strong">
            <Text variant="strong" color="action">
              {bed.room}
            </Text>{' '}
            {bed.name}
          </Text>
          <Text variant="label" color={nurseName ? 'ink' : 'caution'}>
            {nurseName ?? t('unassigned')}
          </Text>
          {needs ? (
            <Text variant="caption" color="muted">
              {needs}
            </Text>
          ) : null}
        </Stack>
        {bed.isInfant && <Icon of={Baby} color="muted" size={18} />}
        <Icon of={isChosen ? CircleCheck : GripVertical} color={isChosen ? 'action' : 'muted'} size={20} />
      </Row>
    </Tappable>
  );
}

interface NurseTileProps {
  area: DragArea;
  target: string;
  name: string;
  beds: Bed[];
  /** Patients are waiting here for a nurse. */
  isWanting: boolean;
  isChosen: boolean;
  showsRooms: boolean;
  onPress: () => void;
}

export function NurseTile(props: NurseTileProps): ReactNode {
  const { area, target, name, beds, isWanting, isChosen, showsRooms, onPress } = props;
  const { colors, tones } = useTheme();
  const isLit = useStore(area.state, ({ over }) => over === target) || isChosen;
  const backgroundColor = isLit ? colors.action : tones[isWanting ? 'caution' : 'info'].soft;
  const details = [
    t('patients', { count: beds.length }),
    writeNeeds(loadOf(beds)),
    showsRooms ? [...new Set(beds.map(({ room }) => room))].join(', ') : '',
  ];
  return (
    <View ref={(view) => area.setTarget(target, view)} collapsable={false}>
      <Tappable
        role="radio"
        aria-checked={isChosen}
        onPress={onPress}
        style={[styles.tile, { backgroundColor }]}
      >
        <Text
          variant={showsRooms ? 'strong' : 'label'}
          color={isLit ? 'onSolid' : isWanting ? 'caution' : 'info'}
        >
          {name}
        </Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="caption" color={isLit ? 'onSolid' : 'ink'}>
            {detail}
          </Text>
        ))}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: space.s, paddingVertical: space.s - 2, borderRadius: radius.field },
  patient: { flexGrow: 1, paddingLeft: space.m, paddingRight: space.xs },
});
