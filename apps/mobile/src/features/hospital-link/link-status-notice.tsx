import { getLinkStatus, LINK_STATUS, type LinkStatus } from '@bedside/contract/hospital-link';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { t } from './strings';

/** The outage of `link`, or else its first failure that is still being retried. */
function useLinkProblem(link: LinkStatus | null): { title: string; message: string } | null {
  const { when } = useTimes();
  if (link?.outage) {
    return { title: t('downSince', { when: when(link.outage.since) }), message: link.outage.cause.message };
  }
  const failure = link?.failures.find(({ isRetrying }) => isRetrying);
  return failure ? { title: t('needsAttention'), message: failure.cause.message } : null;
}

/** With `isStale`, `link` is a cached status that could not be revalidated, and is never shown as connected. */
export function LinkStatusNotice({ link, isStale }: { link: LinkStatus; isStale: boolean }): ReactNode {
  const problem = useLinkProblem(link);
  if (isStale) return <Notice tone="caution" title={t('statusUnknown')} message={t('statusUnknownHelp')} />;
  if (problem) return <Notice tone="caution" {...problem} />;
  return link.offers ? (
    <Notice tone="pass" title={t('connected')} />
  ) : (
    <Notice tone="info" title={t('connecting')} />
  );
}

/** For the Admin tab. Renders nothing unless the link has a problem. */
export function LinkWarning(): ReactNode {
  const open = useOpen();
  const { hasHospitalLink } = useWorkingSet().facility;
  const { data } = useQuery(hasHospitalLink ? LINK_STATUS : null, getLinkStatus, {});
  const problem = useLinkProblem(data?.link ?? null);
  if (!problem) return null;
  return (
    <Notice tone="caution" title={t('warning', { problem: problem.title })} message={problem.message}>
      <Button label={t('openStatus')} onPress={() => open({ name: 'HospitalLink' })} />
    </Notice>
  );
}
