import { getUnitSettings, UNIT_SETTINGS, type UnitSettings } from '@bedside/contract/facility';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { t } from './strings';

const MIN_CARD_WIDTH = 320;

function describeUnit({ printerAddress, externalId }: UnitSettings, hasHospitalLink: boolean): string {
  const printer = printerAddress ? t('printerAt', { address: printerAddress }) : t('noPrinter');
  return hasHospitalLink && externalId === null ? `${printer} · ${t('noLocation')}` : printer;
}

function UnitCards({ units }: { units: UnitSettings[] }): ReactNode {
  const open = useOpen();
  const { hasHospitalLink } = useWorkingSet().facility;
  if (units.length === 0)
    return <EmptyState icon={BedDouble} title={t('noUnits')} message={t('noUnitsHelp')} />;
  return (
    <Columns narrowest={MIN_CARD_WIDTH}>
      {units.map((unit) => (
        <LinkCard
          key={unit.id}
          title={unit.name}
          detail={describeUnit(unit, hasHospitalLink)}
          onPress={() => open({ name: 'UnitSettings', params: { unitId: unit.id } })}
        />
      ))}
    </Columns>
  );
}

export function UnitsScreen(): ReactNode {
  const open = useOpen();
  const query = useQuery(UNIT_SETTINGS, getUnitSettings, {});
  return (
    <Screen wide requiresNetwork>
      <Header title={t('units')} />
      <Body onRefresh={query.refresh}>
        <Loaded query={query}>{({ units }) => <UnitCards units={units} />}</Loaded>
      </Body>
      <Footer>
        <Button icon={Plus} label={t('addUnit')} onPress={() => open({ name: 'UnitSettings', params: {} })} />
      </Footer>
    </Screen>
  );
}
