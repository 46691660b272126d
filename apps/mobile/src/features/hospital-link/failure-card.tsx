import { type LinkFailure, retryLinkFailure } from '@bedside/contract/hospital-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { t } from './strings';

const NAMED_KINDS = [
  'dose',
  'infusion-change',
  'vitals',
  'intake',
  'output',
  'feeding',
  'collection',
] as const;

function titleOf({ kind, count }: LinkFailure): string {
  if (kind === null) return t('unread', { count });
  return t('unsent', {
    total: count,
    kind: t(`kind.${NAMED_KINDS.find((named) => named === kind) ?? 'other'}`),
  });
}

export function FailureCard({ failure }: { failure: LinkFailure }): ReactNode {
  const { session } = useRuntime();
  const times = useTimes();
  const { kind, cause, since, isRetrying } = failure;
  const what = titleOf(failure);
  const retry = async (): Promise<void> => {
    await session.call(retryLinkFailure, { kind, code: cause.code });
    toast.success(t('retried'));
  };
  return (
    <Card>
      <Text variant="strong" color="caution">
        {what}
      </Text>
      <Text>{cause.message}</Text>
      <Row>
        <Text variant="caption" color="muted" grow>
          {t(isRetrying ? 'retrying' : 'notRetrying', { when: times.when(since) })}
        </Text>
        <Button
          kind="secondary"
          icon={RotateCw}
          label={t('retry')}
          spokenLabel={t('retryThis', { what })}
          onPress={retry}
        />
      </Row>
    </Card>
  );
}
