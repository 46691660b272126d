import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './card';
import { Icon, type IconShape } from './icon';
import { Row, Stack } from './layout';
import { PassIcon } from './pass-icon';
import { Text } from './text';
import type { Tone } from './theme';

/** Each tone has a shape of its own, so that colour never carries a verdict alone. */
export const toneIcons: Record<Tone, IconShape> = {
  neutral: Info,
  info: Info,
  pass: PassIcon,
  caution: TriangleAlert,
  urgent: Siren,
  stop: OctagonX,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconShape;
}

/** A message that stays on the screen, with any buttons or fields that answer it as children. */
export function Notice({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <Card tone={tone}>
      <Row top role={tone === 'stop' || tone === 'urgent' ? 'alert' : 'status'}>
        <Icon of={icon} color={tone} />
        <Stack gap="xs" grow>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
