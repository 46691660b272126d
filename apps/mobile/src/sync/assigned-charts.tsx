import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { createContext, type PropsWithChildren, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChart } from './use-chart';
import { useWorkingSet } from './use-working-set';

type Charts = StoreApi<Record<Id, Chart | undefined>>;

const createCharts = (): Charts => createStore(() => ({}));
const ChartsContext = createContext(createCharts());

function Follower({ patientId, charts }: { patientId: Id; charts: Charts }): null {
  const { data } = useChart(patientId);
  useLayoutEffect(() => charts.setState({ [patientId]: data }), [charts, patientId, data]);
  return null;
}

/** Keeps the user's own patients' charts current on every screen, ready for a dead spot. */
export function AssignedCharts({ children }: PropsWithChildren): ReactNode {
  const [charts] = useState(createCharts);
  return (
    <ChartsContext value={charts}>
      {useWorkingSet().assignedPatientIds.map((id) => (
        <Follower key={id} patientId={id} charts={charts} />
      ))}
      {children}
    </ChartsContext>
  );
}

/** The charts of the user's own patients, in room order. */
export function useAssignedCharts(): Chart[] {
  const { assignedPatientIds } = useWorkingSet();
  return useStore(
    use(ChartsContext),
    useShallow((charts) => assignedPatientIds.flatMap((id) => charts[id] ?? [])),
  );
}
