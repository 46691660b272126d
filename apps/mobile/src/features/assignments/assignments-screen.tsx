import { handoffBefore } from '@bedside/clinical/assignments';
import { nextShift, type Shift, shiftAt } from '@bedside/clinical/time';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button, IconButton } from '../../ui/button';
import { explain } from '../../ui/explain';
import { LeaveGuard } from '../../ui/form';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { Grid } from './grid';
import { t } from './strings';
import { TeamSheet } from './team-sheet';
import { type PlanEditor, type Sheet, usePlanEditor, useSheet } from './use-plan';

function PlanState({ sheet, editor }: { sheet: Sheet; editor: PlanEditor }): ReactNode {
  const { when } = useTimes();
  if (editor.failure)
    return <Notice tone="caution" title={t('notSaved')} message={explain(editor.failure)} />;
  const saved = editor.state === 'published' ? sheet.published : (sheet.draft ?? sheet.published);
  return (
    <Text variant="caption" color="muted" center>
      {t(`state.${editor.state}`, saved && { name: saved.savedByName, when: when(saved.savedAt) })}
    </Text>
  );
}

function Planner({ sheet, shift, tabs }: { sheet: Sheet; shift: Shift; tabs: ReactNode }): ReactNode {
  const [editor, { now, when }] = [usePlanEditor(sheet), useTimes()];
  const [isTeamOpen, setTeamOpen] = useState(false);
  const { plan, change, copyLast, undo } = editor;
  const { beds, unitShift } = sheet;

  const publish = async (): Promise<void> => {
    if (!(await editor.publish())) return;
    const [count, shownFrom] = [beds.length - plan.assignments.length, handoffBefore(shift.startsAt)];
    if (count > 0) toast.warning(t('publishedWithGaps', { count }));
    else
      toast.success(t(shownFrom > now ? 'publishedNextToast' : 'publishedToast', { when: when(shownFrom) }));
  };
  return (
    <>
      <Row gap="none">
        <Stack grow>{tabs}</Stack>
        <Button kind="quiet" label={t('team')} onPress={() => setTeamOpen(true)} />
      </Row>
      {beds.length > 0 ? (
        <Grid beds={beds} plan={plan} onChange={change} />
      ) : (
        <EmptyState icon={BedDouble} title={t('noPatients')} message={t('noPatientsHelp')} />
      )}
      <Footer>
        <PlanState sheet={sheet} editor={editor} />
        <Row>
          <Button
            grow
            kind="secondary"
            label={t('suggest')}
            onPress={plan.nurseIds.length > 0 ? editor.suggest : () => setTeamOpen(true)}
          />
          <Button
            grow
            kind="secondary"
            label={t('copyLast')}
            disabled={!copyLast}
            onPress={() => copyLast?.()}
          />
        </Row>
        <Row>
          <IconButton icon={Undo2} label={t('undo')} disabled={!undo} onPress={() => undo?.()} />
          <Button grow label={t('publish')} disabled={editor.state === 'published'} onPress={publish} />
        </Row>
      </Footer>
      {isTeamOpen && (
        <TeamSheet
          unitId={unitShift.unitId}
          beds={beds}
          plan={plan}
          onChange={change}
          onClose={() => setTeamOpen(false)}
        />
      )}
      <LeaveGuard isDirty={editor.state === 'unsaved'} isDone={false} />
    </>
  );
}

export function AssignmentsScreen({ route: { params } }: ScreenProps<'Assignments'>): ReactNode {
  const [{ facility, units }, { now, clock }] = [useWorkingSet(), useTimes()];
  const current = shiftAt(now, facility);
  const next = nextShift(current, facility);
  // By its start, so that a plan for the next shift stays on the screen when that shift begins.
  const [startsAt, setStartsAt] = useState((params.isNext ? next : current).startsAt);
  const shift = startsAt === next.startsAt ? next : current;
  const sheet = useSheet({ unitId: params.unitId, shiftDate: shift.shiftDate, shift: shift.shift });

  const unit = units.find(({ id }) => id === params.unitId)?.name ?? '';
  const options = [
    { value: current.startsAt, label: t('thisShift') },
    { value: next.startsAt, label: t('nextShift') },
  ];
  const tabs = <Tabs options={options} value={shift.startsAt} onChange={setStartsAt} />;
  return (
    <Screen wide requiresNetwork>
      <Header
        title={t('title')}
        subtitle={t(`shift.${shift.shift}`, { unit, from: clock(shift.startsAt), to: clock(shift.endsAt) })}
      />
      {sheet.data ? (
        <Planner key={params.unitId + shift.startsAt} sheet={sheet.data} shift={shift} tabs={tabs} />
      ) : (
        <>
          {tabs}
          <Unloaded query={sheet} />
        </>
      )}
    </Screen>
  );
}
