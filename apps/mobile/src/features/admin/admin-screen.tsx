import BedDouble from 'lucide-react-native/icons/bed-double';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { type MenuItem, useFeatures } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard, Section } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { formatDay } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Body, Header, Screen } from '../../ui/screen';
import { LicenceWarning } from '../licence/licence-warning';
import { t as licenceText } from '../licence/strings';
import { t } from './strings';

const MIN_CARD_WIDTH = 300;

interface Link extends Omit<MenuItem, 'roles'> {
  detail?: string;
}

function LinkSection({ title, links }: { title: string; links: Link[] }): ReactNode {
  const open = useOpen();
  return (
    <Section title={title}>
      <Columns narrowest={MIN_CARD_WIDTH}>
        {links.map(({ label, detail, icon, destination }) => (
          <LinkCard key={label} icon={icon} title={label} detail={detail} onPress={() => open(destination)} />
        ))}
      </Columns>
    </Section>
  );
}

function useFacilityLinks(): Link[] {
  const { facility, units } = useWorkingSet();
  const activeUserCount = useStaff().filter(({ active }) => active).length;
  const { licenseExpires } = facility;
  return [
    {
      label: t('staff'),
      detail: activeUserCount > 0 ? t('staffDetail', { count: activeUserCount }) : undefined,
      icon: Users,
      destination: { name: 'Staff' },
    },
    {
      label: t('units'),
      detail: t('unitsDetail', { count: units.length }),
      icon: BedDouble,
      destination: { name: 'Units' },
    },
    {
      label: t('settings'),
      detail: t('settingsDetail', facility.shiftTimes),
      icon: Clock,
      destination: { name: 'FacilitySettings' },
    },
    {
      label: licenceText('title'),
      detail: licenseExpires ? licenceText('activeUntil', { day: formatDay(licenseExpires) }) : undefined,
      icon: KeyRound,
      destination: { name: 'Licence' },
    },
    { label: t('setupCode'), detail: t('setupCodeDetail'), icon: QrCode, destination: { name: 'SetupCode' } },
  ];
}

/** The first go-live step that is still open, if any. */
function NextStep(): ReactNode {
  const open = useOpen();
  const { units } = useWorkingSet();
  const staff = useStaff();
  if (units.length === 0) {
    return (
      <Notice tone="info" title={t('nextAddUnit')} message={t('nextAddUnitHelp')}>
        <Button label={t('addFirstUnit')} onPress={() => open({ name: 'UnitSettings', params: {} })} />
      </Notice>
    );
  }
  const isStaffLoaded = staff.length > 0;
  if (!isStaffLoaded || staff.some(({ role, active }) => role === 'charge' && active)) return null;
  return (
    <Notice tone="info" title={t('nextAddCharge')} message={t('nextAddChargeHelp')}>
      <Button label={t('addStaff')} onPress={() => open({ name: 'Staff' })} />
    </Notice>
  );
}

export function AdminScreen(): ReactNode {
  const open = useOpen();
  const { facility } = useWorkingSet();
  const facilityLinks = useFacilityLinks();
  const toolLinks = useFeatures()
    .flatMap((feature) => feature.menu ?? [])
    .filter(({ roles }) => roles.includes('admin'));
  return (
    <Screen wide>
      <Header isRoot title={t('title')} subtitle={facility.name} />
      <Body>
        <LicenceWarning>
          <Button label={licenceText('renew')} onPress={() => open({ name: 'Licence' })} />
        </LicenceWarning>
        <NextStep />
        <LinkSection title={t('facilitySection')} links={facilityLinks} />
        <LinkSection title={t('toolsSection')} links={toolLinks} />
      </Body>
    </Screen>
  );
}
