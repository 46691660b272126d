import BedDouble from 'lucide-react-native/icons/bed-double';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { FeatureMenu } from '../../shell/menu';
import { useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { type Link, Section } from '../../ui/card';
import { formatDay } from '../../ui/format';
import { LinkList } from '../../ui/link-list';
import { Notice } from '../../ui/notice';
import { Body, Header, Screen } from '../../ui/screen';
import { LinkWarning } from '../hospital-link/link-status-notice';
import { LicenceWarning } from '../licence/licence-warning';
import { t as licenceText } from '../licence/strings';
import { t } from './strings';

function useFacilityLinks(): Link[] {
  const open = useOpen();
  const { facility, units } = useWorkingSet();
  const activeUserCount = useStaff().filter(({ active }) => active).length;
  const { licenseExpires } = facility;
  return [
    {
      title: t('staff'),
      detail: activeUserCount > 0 ? t('staffDetail', { count: activeUserCount }) : undefined,
      icon: Users,
      onPress: () => open({ name: 'Staff' }),
    },
    {
      title: t('units'),
      detail: t('unitsDetail', { count: units.length }),
      icon: BedDouble,
      onPress: () => open({ name: 'Units' }),
    },
    {
      title: t('settings'),
      detail: t('settingsDetail', facility.shiftTimes),
      icon: Clock,
      onPress: () => open({ name: 'FacilitySettings' }),
    },
    {
      title: licenceText('title'),
      detail: licenseExpires ? licenceText('activeUntil', { day: formatDay(licenseExpires) }) : undefined,
      icon: KeyRound,
      onPress: () => open({ name: 'Licence' }),
    },
    {
      title: t('setupCode'),
      detail: t('setupCodeDetail'),
      icon: QrCode,
      onPress: () => open({ name: 'SetupCode' }),
    },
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
  return (
    <Screen requiresNetwork>
      <Header isRoot title={t('title')} subtitle={facility.name} />
      <Body>
        <LicenceWarning>
          <Button label={licenceText('renew')} onPress={() => open({ name: 'Licence' })} />
        </LicenceWarning>
        <LinkWarning />
        <NextStep />
        <Section title={t('facilitySection')}>
          <LinkList links={facilityLinks} />
        </Section>
        <FeatureMenu />
      </Body>
    </Screen>
  );
}
