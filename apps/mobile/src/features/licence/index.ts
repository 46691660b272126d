import type { AppFeature } from '../../shell/feature';
import { LicenceGate } from './licence-gate';
import { LicenceScreen } from './licence-screen';
import { ChargeNurseLicenceWarning } from './licence-warning';

declare module '../../shell/routes' {
  interface Routes {
    Licence: undefined;
  }
}

export const licence: AppFeature = {
  screens: { Licence: LicenceScreen },
  HomeNotice: ChargeNurseLicenceWarning,
  Wrapper: LicenceGate,
};
