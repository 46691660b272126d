import type { Id } from '@bedside/clinical/fields';
import type { AppFeature } from '../../shell/feature';
import { SettingsScreen } from './settings-screen';
import { UnitScreen } from './unit-screen';
import { UnitsScreen } from './units-screen';

declare module '../../shell/routes' {
  interface Routes {
    FacilitySettings: undefined;
    Units: undefined;
    /** Without `unitId` it adds a unit. */
    UnitSettings: { unitId?: Id };
  }
}

export const facility: AppFeature = {
  screens: { FacilitySettings: SettingsScreen, Units: UnitsScreen, UnitSettings: UnitScreen },
};
