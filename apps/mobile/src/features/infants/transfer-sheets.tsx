import type { Decimal } from '@bedside/clinical/amounts';
import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import {
  containerWithLabel,
  holdsAtLeast,
  MAX_POOLED,
  type MilkContainer,
  type MilkLife,
  mixed,
} from '@bedside/clinical/infants';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { warnOfScan } from '../patients/identification';
import { ExpiryPreview, MilkCard } from './milk-card';
import { t } from './strings';
import { useMilk, useMilkScans } from './use-milk';
import { typedVolume, writeVolume } from './volume';

interface Source {
  container: MilkContainer;
  label: Scan;
  /** All that is left, unless given. */
  volumeMl?: Decimal;
}

interface TransferProps extends Source {
  chart: Chart;
  onSaved: (newContainerId: Id) => void;
  onClose: () => void;
}

function useTransfer({
  chart,
  container: { motherId },
  onSaved,
}: TransferProps): (from: Source[]) => Promise<void> {
  const [record, { newId }] = [useRecordFacts(), useRuntime()];
  return async (from) => {
    const containerId = newId();
    const sources = from.map(({ container, label, volumeMl = container.volumeMl }) => ({
      containerId: container.id,
      label,
      volumeMl,
    }));
    const dependsOn = from.map(({ container }) => container.origin.id);
    await record({
      kind: 'milk-transfer',
      patientId: chart.patient.id,
      body: { motherId, containerId, sources },
      dependsOn,
    });
    onSaved(containerId);
  };
}

export function SplitSheet(props: TransferProps): ReactNode {
  const { container, label, onClose } = props;
  const transfer = useTransfer(props);
  const left = { volume: writeVolume(container.volumeMl) };
  const volumeMl = typedVolume.pipe(
    z.string().refine((volume) => holdsAtLeast(container, volume), t('tooMuch', left)),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ volumeMl })),
    defaultValues: { volumeMl: '' },
  });
  const save = handleSubmit((part) => transfer([{ container, label, ...part }]));
  return (
    <Sheet
      title={t('action.split')}
      onClose={onClose}
      footer={<Button label={t('confirm')} onPress={save} />}
    >
      <Bound control={control} name="volumeMl">
        {(field) => (
          <TextField
            {...field}
            kind="decimal"
            label={t('splitVolume')}
            unit={t('mlUnit')}
            hint={t('left', left)}
            autoFocus
          />
        )}
      </Bound>
      <ExpiryPreview life={container} />
    </Sheet>
  );
}

export function PoolSheet(props: TransferProps): ReactNode {
  const [transfer, now, { stock }] = [useTransfer(props), useNow(), useMilk(props.chart)];
  const { identifyUsable } = useMilkScans(props.chart, stock);
  const [labels, setLabels] = useState([props.label]);
  const sources = labels.flatMap((label) => {
    const container = containerWithLabel(label.code, stock);
    return container ? [{ container, label }] : [];
  });
  const containers = sources.map(({ container }) => container);

  const add = (scan: Scan): void => {
    const container = identifyUsable(scan);
    if (!container) return;
    if (container.storage === 'frozen') return warnOfScan(t('thawFirst'));
    if (containers.includes(container)) return warnOfScan(t('scannedAlready'));
    if (containers.length === MAX_POOLED) return warnOfScan(t('poolFull', { count: MAX_POOLED }));
    signal('pass');
    setLabels([...labels, scan]);
  };
  const footer = (
    <>
      <ScanPrompt prompt={t('scanToPool')} />
      <Button
        label={sources.length > 1 ? t('poolCount', { count: sources.length }) : t('confirm')}
        disabled={sources.length < 2}
        onPress={() => labels.every(identifyUsable) && transfer(sources)}
      />
    </>
  );
  return (
    <Sheet title={t('action.pool')} onClose={props.onClose} onScan={add} footer={footer}>
      <ExpiryPreview
        life={containers.reduce<MilkLife>((pool, added) => mixed(pool, added, now), props.container)}
      />
      {containers.map((container) => (
        <MilkCard key={container.id} container={container} />
      ))}
    </Sheet>
  );
}
