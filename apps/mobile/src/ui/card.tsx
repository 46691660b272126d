import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Row, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface CardProps extends Pick<ViewProps, 'style' | 'role' | 'aria-label' | 'testID'> {
  tone?: Tone;
  /** A card that can be pressed must hold no buttons of its own. */
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...props }: PropsWithChildren<CardProps>): ReactNode {
  const { colors, tones } = useTheme();
  const card = [styles.card, { backgroundColor: tone ? tones[tone].soft : colors.surface }, style];
  return onPress ? <Tappable {...props} onPress={onPress} style={card} /> : <View {...props} style={card} />;
}

export interface Link {
  title: string;
  detail?: string;
  icon?: IconShape;
  onPress: () => void;
}

export function LinkContent({
  title,
  detail,
  icon,
  children,
}: PropsWithChildren<Omit<Link, 'onPress'>>): ReactNode {
  return (
    <Row gap="m">
      {icon && <Icon of={icon} color="action" />}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {children}
      <Icon of={ChevronRight} color="muted" size={20} />
    </Row>
  );
}

/** A row that leads somewhere. Its children stand before the chevron. */
export function LinkCard({ onPress, ...content }: PropsWithChildren<Link>): ReactNode {
  return (
    <Card onPress={onPress}>
      <LinkContent {...content} />
    </Card>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Stack gap="s">
      <Text variant="strong" color="muted" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m + 2, borderRadius: radius.card },
  sectionTitle: { paddingHorizontal: space.xs },
});
