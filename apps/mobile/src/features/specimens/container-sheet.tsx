import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useContainerForm } from './container-fields';
import { t } from './strings';
import type { ChosenContainer, ScannedTube } from './use-tube-scans';

interface ContainerSheetProps {
  tube: ScannedTube;
  onChange: (chosen: ChosenContainer | null) => void;
  onClose: () => void;
}

export function ContainerSheet({ tube, onChange, onClose }: ContainerSheetProps): ReactNode {
  const { fields, submit } = useContainerForm(tube.order.container, tube);
  const finish = (chosen: ChosenContainer | null): void => {
    onChange(chosen);
    onClose();
  };
  const buttons = (
    <>
      <Button label={t('useContainer')} onPress={() => submit(finish)} />
      <Button kind="quiet" label={t('unscan')} onPress={() => finish(null)} />
    </>
  );
  return (
    <Sheet title={tube.order.test} onClose={onClose} footer={buttons}>
      {fields}
    </Sheet>
  );
}
