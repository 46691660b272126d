import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { t } from './strings';

interface FoldedProps {
  label: string;
  /** Empty where there is no answer yet. */
  answer: string;
  error?: string;
}

/** A choice that starts out answered takes one line until it is tapped, so that what is missing stands out. */
export function Folded({ label, answer, error, children }: PropsWithChildren<FoldedProps>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (answer === '' || error)) setOpen(true);
  if (isOpen) return children;
  return (
    <Tappable aria-label={t('changeNamed', { label, answer })} onPress={() => setOpen(true)}>
      <Row>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant="strong" grow>
          {answer}
        </Text>
        <Text variant="strong" color="action">
          {t('change')}
        </Text>
      </Row>
    </Tappable>
  );
}
