import {
  addDays,
  addMinutes,
  type ClockTime,
  clockTimeSchema,
  type Instant,
  instantAt,
  wallClock,
} from '@bedside/clinical/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../shell/runtime-context';
import { Button, IconButton } from './button';
import { ChoiceField } from './chips';
import type { InputProps } from './field';
import { useTimes } from './format';
import { Row } from './layout';
import { Sheet } from './sheet';
import { t } from './strings';
import { Text } from './text';
import { TextField } from './text-field';

interface TimeFieldProps extends InputProps<Instant | null> {
  /** For planning. Care is never charted ahead. */
  allowsFuture?: boolean;
}

/** Accepts `0730` and `7.30` too, because a numeric keypad has no colon. */
export function parseTypedTime(text: string): ClockTime | undefined {
  const [, hours = '', minutes = ''] = /^(\d{1,2})[:.]?(\d{2})$/.exec(text.trim()) ?? [];
  return clockTimeSchema.safeParse(`${hours.padStart(2, '0')}:${minutes}`).data;
}

function TimePicker({
  label,
  value,
  onChange,
  allowsFuture,
  onClose,
}: TimeFieldProps & { onClose: () => void }): ReactNode {
  const times = useTimes();
  const [{ day, time }, setWall] = useState(() => wallClock(value ?? times.now, times.zone));
  const [error, setError] = useState<string>();
  const step = (days: number): void => setWall({ day: addDays(day, days), time });

  const submit = (): void => {
    const typed = parseTypedTime(time);
    if (!typed) return setError(t('timeInvalid'));
    const picked = instantAt({ day, time: typed }, times.zone);
    if (!allowsFuture && picked > times.now) return setError(t('timeInFuture'));
    onChange(picked);
    onClose();
  };

  return (
    <Sheet title={label} onClose={onClose} footer={<Button label={t('useTime')} onPress={submit} />}>
      <Row>
        <IconButton icon={ChevronsLeft} label={t('weekBefore')} onPress={() => step(-7)} />
        <IconButton icon={ChevronLeft} label={t('dayBefore')} onPress={() => step(-1)} />
        <Text variant="heading" grow center aria-live="polite">
          {times.day(day)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('dayAfter')}
          disabled={!allowsFuture && day >= times.today}
          onPress={() => step(1)}
        />
      </Row>
      <TextField
        kind="whole"
        label={t('time')}
        value={time}
        onChange={(typed) => setWall({ day, time: typed })}
        onSubmit={submit}
        error={error}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}

/** When something happened. Null is "now", which stays now for however long the form is open. */
export function TimeField(props: TimeFieldProps): ReactNode {
  const { value, onChange, label, hint, error } = props;
  const { clock } = useRuntime();
  const times = useTimes();
  const [isPicking, setPicking] = useState(false);
  const actions = {
    now: () => onChange(null),
    quarterAgo: () => onChange(addMinutes(clock.now(), -15)),
    picked: () => setPicking(true),
  };
  return (
    <>
      <ChoiceField<keyof typeof actions>
        label={label}
        hint={hint}
        error={error}
        options={[
          { value: 'now', label: t('now') },
          ...(props.allowsFuture ? [] : [{ value: 'quarterAgo' as const, label: t('quarterAgo') }]),
          { value: 'picked', label: value ? times.when(value) : t('pickTime') },
        ]}
        value={value ? 'picked' : 'now'}
        onChange={(choice) => actions[choice]()}
      />
      {isPicking && <TimePicker {...props} onClose={() => setPicking(false)} />}
    </>
  );
}
