import {
  canTakeCharge,
  canTakePatients,
  isSamePlan,
  narrowPlan,
  type Needs,
  nurseByPatient,
  type Plan,
  suggestAssignments,
} from '@bedside/clinical/assignments';
import type { Patient } from '@bedside/clinical/patients';
import {
  getDosesDue,
  getShiftPlans,
  publishShiftPlan,
  saveShiftDraft,
  SHIFT_PLANS,
  type ShiftPlans,
  TEAM,
  type UnitShift,
} from '@bedside/contract/assignments';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../shell/runtime-context';
import { type Query, useQuery } from '../../sync/use-query';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { useAlerts } from '../alerts/use-alerts';
import { changeToShow, Draft } from './draft';

export type Bed = Patient & Needs;

export interface Sheet extends ShiftPlans {
  unitShift: UnitShift;
  beds: Bed[];
}

/** All that a shift is planned from. It has no data until every part has, so a load is never understated. */
export function useSheet(unitShift: UnitShift): Query<Sheet> {
  const key = [unitShift.unitId, unitShift.shiftDate, unitShift.shift].join('/');
  const plans = useQuery(`${SHIFT_PLANS}/${key}`, getShiftPlans, unitShift);
  const doses = useQuery(`${TEAM}/doses/${key}`, getDosesDue, unitShift);
  const [{ census }, alerts, staff] = [useWorkingSet(), useAlerts(), useStaff()];
  const beds = census
    .filter(({ unitId }) => unitId === unitShift.unitId)
    .map((patient) => ({
      ...patient,
      doses: doses.data?.patients.find(({ id }) => id === patient.id)?.doses ?? 0,
      alerts: alerts.filter(({ patientId }) => patientId === patient.id).length,
    }));
  return {
    data: plans.data && doses.data && staff.length > 0 ? { ...plans.data, unitShift, beds } : undefined,
    error: plans.error ?? doses.error,
    refresh: () => Promise.all([plans.refresh(), doses.refresh()]),
  };
}

export interface PlanEditor {
  plan: Plan;
  state: 'new' | 'unsaved' | 'draft' | 'published';
  failure: unknown;
  change: (plan: Plan) => void;
  suggest: () => void;
  /** Null where there is nothing to copy, or to undo. */
  copyLast: (() => void) | null;
  undo: (() => void) | null;
  publish: () => Promise<boolean>;
}

export function usePlanEditor({
  unitShift,
  beds,
  draft,
  published,
  lastShift,
  yesterday,
}: Sheet): PlanEditor {
  const [{ session }, { me }, staff] = [useRuntime(), useWorkingSet(), useStaff()];
  const [edits] = useState(() => new Draft());
  const [steps, setSteps] = useState<{ before: Plan; after: Plan }[]>([]);
  const edit = useStore(edits.state);

  const nurses = staff.filter(canTakePatients);
  // Patients leave and accounts are deactivated between one look at a plan and the next.
  const asOfNow = (old: Plan): Plan => {
    const inCharge = nurses.find(
      (one) => one.id === old.chargeUserId && canTakeCharge(one, unitShift.unitId),
    );
    const nurseIds = nurses.map(({ id }) => id).filter((id) => old.nurseIds.includes(id));
    return narrowPlan({ ...old, chargeUserId: (inCharge ?? me).id }, nurseIds, beds);
  };
  const members = nurses.filter(
    ({ role, unitIds }) => role === 'nurse' && unitIds.includes(unitShift.unitId),
  );
  const blank = {
    chargeUserId: me.id,
    nurseIds: yesterday?.nurseIds ?? members.map(({ id }) => id),
    assignments: [],
  };
  const saved = draft ?? published;
  const readVersion = saved?.version ?? 0;
  const plan = asOfNow(changeToShow(edit, readVersion) ?? saved ?? blank);

  const send = (changed: Plan, endpoint: typeof saveShiftDraft): Promise<boolean> =>
    edits.change(changed, readVersion, (change) => session.call(endpoint, { ...unitShift, ...change }));
  const change = (after: Plan): void => {
    setSteps([...steps, { before: plan, after }]);
    void send(after, saveShiftDraft);
  };
  const step = steps.at(-1);
  const undo = (before: Plan): void => {
    setSteps(steps.slice(0, -1));
    void send(asOfNow(before), saveShiftDraft);
  };
  const lastNurses = nurseByPatient([lastShift, yesterday, plan].flatMap((one) => one?.assignments ?? []));
  const isPublished = published !== undefined && isSamePlan(plan, published);

  return {
    plan,
    state: !edit.isSaved ? 'unsaved' : isPublished ? 'published' : saved ? 'draft' : 'new',
    failure: edit.failure,
    change,
    suggest: () => change({ ...plan, assignments: suggestAssignments(beds, plan.nurseIds, lastNurses) }),
    copyLast: lastShift ? () => change(asOfNow({ ...lastShift, chargeUserId: plan.chargeUserId })) : null,
    // Once someone else has changed the plan, going back a step would undo their work too.
    undo: step && isSamePlan(step.after, plan) ? () => undo(step.before) : null,
    publish: () => send(plan, publishShiftPlan),
  };
}
