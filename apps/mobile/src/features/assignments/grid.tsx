import { assign, nurseByPatient, type Plan } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStaff } from '../../sync/use-working-set';
import { Columns } from '../../ui/columns';
import { Text } from '../../ui/text';
import { columnWidth, space } from '../../ui/theme';
import { Draggable, DragGhost, useDragArea } from './drag';
import { NurseTile, PatientTile } from './grid-tiles';
import { t } from './strings';
import type { Bed } from './use-plan';

const NOBODY = 'nobody';
const NARROWEST_TILE = 220;

interface GridProps {
  beds: Bed[];
  plan: Plan;
  onChange: (plan: Plan) => void;
}

/** Patients beside nurses. Either can be tapped first, and a patient can be dragged across. */
export function Grid({ beds, plan, onChange }: GridProps): ReactNode {
  const [area, staff] = [useDragArea(), useStaff()];
  const isWide = useWindowDimensions().width > columnWidth;
  const [patientIds, setPatientIds] = useState<Id[]>([]);
  const [tapped, setTapped] = useState<string | null>(null);

  const targets = [NOBODY, ...plan.nurseIds];
  const target = targets.find((one) => one === tapped);
  const nurses = nurseByPatient(plan.assignments);
  // Computed once, so that a tile does not move under the finger when it is assigned.
  const [initiallyAssignedIds] = useState(() => new Set(nurses.keys()));
  const unassignedFirst = [
    ...beds.filter(({ id }) => !initiallyAssignedIds.has(id)),
    ...beds.filter(({ id }) => initiallyAssignedIds.has(id)),
  ];
  const nameOf = (userId: Id | undefined): string | undefined =>
    staff.find(({ id }) => id === userId)?.displayName;
  const move = (ids: Id[], to: string): void => {
    onChange(assign(plan, ids, to === NOBODY ? null : to, beds));
    setPatientIds([]);
  };
  const tapPatient = (id: Id): void => {
    if (area.isDragging) return;
    if (target) move([id], target);
    else
      setPatientIds(patientIds.includes(id) ? patientIds.filter((one) => one !== id) : [...patientIds, id]);
  };
  const tapNurse = (to: string): void => {
    if (patientIds.length > 0) move(patientIds, to);
    else setTapped(to === target ? null : to);
  };

  return (
    <>
      <Text variant="caption" color="muted" role="status" style={styles.prompt}>
        {target
          ? t('choosePatients', { name: nameOf(target) ?? t('unassigned') })
          : patientIds.length > 0
            ? t('chooseNurse', { count: patientIds.length })
            : t('howTo')}
      </Text>
      <View ref={(view) => area.setArea(view)} collapsable={false} style={styles.area}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          role="group"
          aria-label={t('patientList')}
          style={styles.patients}
          contentContainerStyle={styles.list}
        >
          <Columns narrowest={NARROWEST_TILE}>
            {unassignedFirst.map((bed) => {
              const carried = patientIds.includes(bed.id) ? patientIds : [bed.id];
              return (
                <Draggable
                  key={bed.id}
                  area={area}
                  label={carried.length > 1 ? t('patients', { count: carried.length }) : bed.name}
                  onDrop={(to) => move(carried, to)}
                >
                  <PatientTile
                    bed={bed}
                    nurseName={nameOf(nurses.get(bed.id))}
                    isChosen={patientIds.includes(bed.id)}
                    onPress={() => tapPatient(bed.id)}
                  />
                </Draggable>
              );
            })}
          </Columns>
        </ScrollView>
        <View style={isWide ? styles.wideRail : styles.rail}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            role="radiogroup"
            aria-label={t('nurseList')}
            contentContainerStyle={styles.list}
          >
            {targets.map((to) => {
              const own = beds.filter(({ id }) => (nurses.get(id) ?? NOBODY) === to);
              return (
                <NurseTile
                  key={to}
                  area={area}
                  target={to}
                  name={nameOf(to) ?? t('unassigned')}
                  beds={own}
                  isWanting={to === NOBODY && own.length > 0}
                  isChosen={to === target}
                  showsRooms={isWide}
                  onPress={() => tapNurse(to)}
                />
              );
            })}
          </ScrollView>
        </View>
        <DragGhost area={area} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 0, paddingHorizontal: space.l, paddingBottom: space.xs },
  area: { flex: 1, flexDirection: 'row', gap: space.s, paddingHorizontal: space.m },
  patients: { flex: 1 },
  rail: { width: '40%' },
  wideRail: { width: 260 },
  list: { gap: space.s, paddingBottom: space.s },
});
