import {
  addUnit,
  getFacilitySettings,
  getUnitSettings,
  printTestLabel,
  saveFacilitySettings,
  updateUnit,
} from '@bedside/contract/facility';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { loadSettings, saveSettings } from './settings.ts';
import { listUnitSettings, saveExistingUnit, saveNewUnit, sendTestLabel } from './units.ts';

export const facility: ServerFeature = {
  routes: [
    query(getFacilitySettings, allow.administrators, loadSettings),
    command(saveFacilitySettings, allow.administrators, saveSettings),
    query(getUnitSettings, allow.administrators, async (ctx) => ({ units: await listUnitSettings(ctx) })),
    command(addUnit, allow.administrators, async (ctx, fields) => ({
      unitId: await saveNewUnit(ctx, fields),
    })),
    command(updateUnit, allow.administrators, saveExistingUnit),
    query(printTestLabel, allow.administrators, (ctx, { unitId }) => sendTestLabel(ctx, unitId)),
  ],
};
