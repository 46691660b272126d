import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { FeatureMenu } from '../../shell/menu';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { t } from './strings';

export function MoreScreen(): ReactNode {
  const { session, presence } = useRuntime();
  const { me, units, facility } = useWorkingSet();
  const unitNames = units.filter(({ id }) => me.unitIds.includes(id)).map(({ name }) => name);
  return (
    <Screen>
      <Header
        isRoot
        title={me.displayName}
        subtitle={[t(`role.${me.role}`), ...unitNames, facility.name].join(' · ')}
      />
      <Body>
        <FeatureMenu />
      </Body>
      <Footer>
        <Row>
          <Button
            grow
            kind="secondary"
            icon={LockKeyhole}
            label={t('lock')}
            onPress={() => presence.lock()}
          />
          <Button
            grow
            kind="secondary"
            icon={LogOut}
            label={t('signOut')}
            onPress={() => session.signOut()}
          />
        </Row>
      </Footer>
    </Screen>
  );
}
