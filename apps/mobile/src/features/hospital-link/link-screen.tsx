import { type LinkStatus, type Offer, offerSchema, testLink } from '@bedside/contract/hospital-link';
import Cable from 'lucide-react-native/icons/cable';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { useIsOnline, useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Card, LinkCard, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { FailureCard } from './failure-card';
import { LinkStatusNotice } from './link-status-notice';
import { t } from './strings';
import { useLinkStatus } from './use-link';

function Figures({ link: { lastReadAt, patientCount, backlog } }: { link: LinkStatus }): ReactNode {
  const times = useTimes();
  const waiting =
    backlog.since && t('waitingSince', { total: backlog.count, when: times.when(backlog.since) });
  const figures = [
    [t('lastRead'), lastReadAt ? times.relative(lastReadAt) : t('never')],
    [t('patients'), String(patientCount)],
    [t('backlog'), waiting ?? t('nothingWaiting')],
  ];
  return (
    <Card>
      {figures.map(([label, value]) => (
        <Row key={label}>
          <Text color="muted" grow>
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </Row>
      ))}
    </Card>
  );
}

function OfferRow({ offer, isOffered }: { offer: Offer; isOffered: boolean }): ReactNode {
  return (
    <Row>
      <Stack gap="none" grow>
        <Text>{t(`offer.${offer}`)}</Text>
        {!isOffered && (
          <Text variant="caption" color="muted">
            {t(`without.${offer}`)}
          </Text>
        )}
      </Stack>
      <Pill tone={isOffered ? 'pass' : 'caution'} label={t(isOffered ? 'yes' : 'no')} />
    </Row>
  );
}

interface LinkedProps {
  link: LinkStatus;
  isStale: boolean;
  refresh: () => Promise<unknown>;
}

function Linked({ link, isStale, refresh }: LinkedProps): ReactNode {
  const { session } = useRuntime();
  const open = useOpen();
  const { settings, failures, offers, keysUrl } = link;
  const test = async (): Promise<void> => {
    await session.call(testLink, {});
    toast.success(t('testPassed'));
    await refresh();
  };
  return (
    <>
      <Body onRefresh={refresh}>
        <LinkStatusNotice link={link} isStale={isStale} />
        <Figures link={link} />
        <LinkCard
          icon={Settings}
          title={t('settings')}
          detail={settings.interfaceUrl}
          onPress={() => open({ name: 'HospitalLinkSettings' })}
        />
        {failures.length > 0 && (
          <Section title={t('failures')}>
            {failures.map((failure) => (
              <FailureCard key={`${failure.kind} ${failure.cause.message}`} failure={failure} />
            ))}
          </Section>
        )}
        {settings.authMethod === 'signed-assertion' && (
          <Section title={t('keys')}>
            <Card>
              <Text selectable>{keysUrl}</Text>
              <Text variant="caption" color="muted">
                {t('keysHelp')}
              </Text>
            </Card>
          </Section>
        )}
        {offers && (
          <Section title={t('offers')}>
            <Card>
              {offerSchema.options.map((offer) => (
                <OfferRow key={offer} offer={offer} isOffered={offers.includes(offer)} />
              ))}
            </Card>
          </Section>
        )}
      </Body>
      <Footer>
        <Button label={t('test')} onPress={test} />
      </Footer>
    </>
  );
}

function NotLinked(): ReactNode {
  const open = useOpen();
  return (
    <>
      <Body>
        <EmptyState icon={Cable} title={t('notLinked')} message={t('notLinkedHelp')} />
      </Body>
      <Footer>
        <Button label={t('setUp')} onPress={() => open({ name: 'HospitalLinkSettings' })} />
      </Footer>
    </>
  );
}

export function LinkScreen(): ReactNode {
  const query = useLinkStatus();
  const isOnline = useIsOnline();
  const isStale = !isOnline || Boolean(query.error);
  return (
    <Screen requiresNetwork>
      <Header title={t('title')} />
      <Loaded query={query}>
        {({ link }) =>
          link ? <Linked link={link} isStale={isStale} refresh={query.refresh} /> : <NotLinked />
        }
      </Loaded>
    </Screen>
  );
}
