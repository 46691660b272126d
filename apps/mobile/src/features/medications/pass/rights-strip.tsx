import { type Right, type RightState, sevenRights } from '@bedside/clinical/medications';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../../../ui/icon';
import { toneIcons } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { type Ink, space } from '../../../ui/theme';
import { t } from '../strings';

const looks: Record<RightState, { icon: IconShape; color: Ink }> = {
  passed: { icon: toneIcons.pass, color: 'pass' },
  overridden: { icon: toneIcons.pass, color: 'caution' },
  waiting: { icon: CircleDashed, color: 'muted' },
  'needs-reason': { icon: toneIcons.caution, color: 'caution' },
  failed: { icon: toneIcons.stop, color: 'stop' },
};

const Mark = memo(function Mark({
  right,
  state,
  hasIcon,
}: {
  right: Right;
  state: RightState;
  hasIcon: boolean;
}): ReactNode {
  const { icon, color } = looks[state];
  return (
    <View accessible role="img" aria-label={t(`spoken.${right}`, { state: t(state) })} style={styles.mark}>
      {hasIcon && <Icon of={icon} color={color} size={18} />}
      <Text variant="caption" color={color} style={styles.label}>
        {t(`right.${right}`)}
      </Text>
    </View>
  );
});

interface RightsStripProps {
  stateOf: (right: Right) => RightState;
  /** False only where one icon beside the strip speaks for all seven. */
  hasIcons?: boolean;
}

export function RightsStrip({ stateOf, hasIcons = true }: RightsStripProps): ReactNode {
  return (
    <View role="group" aria-label={t('rights')} style={styles.strip}>
      {sevenRights.map((right) => (
        <Mark key={right} right={right} state={stateOf(right)} hasIcon={hasIcons} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.s },
  mark: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
  label: { fontSize: 12 },
});
