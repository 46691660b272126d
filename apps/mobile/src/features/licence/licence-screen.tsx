import type { ReactNode } from 'react';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { formatDay } from '../../ui/format';
import { Header, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LicenceForm } from './licence-form';
import { LicenceWarning } from './licence-warning';
import { t } from './strings';

export function LicenceScreen(): ReactNode {
  const { name, licenseExpires } = useWorkingSet().facility;
  return (
    <Screen requiresNetwork>
      <Header title={t('title')} />
      <LicenceForm>
        <Card>
          <Text variant="heading">{name}</Text>
          {licenseExpires !== null && <Text>{t('activeUntil', { day: formatDay(licenseExpires) })}</Text>}
        </Card>
        <LicenceWarning />
      </LicenceForm>
    </Screen>
  );
}
