import type { Id } from '@bedside/clinical/fields';
import Coffee from 'lucide-react-native/icons/coffee';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { AssignmentsScreen } from './assignments-screen';
import { BreakCoverScreen } from './break-cover-screen';
import { CoveredPill, CoverNotices } from './cover-notices';
import { DutyListener } from './duty-listener';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    Assignments: { unitId: Id; isNext?: boolean };
    BreakCover: undefined;
  }
}

export const assignments: AppFeature = {
  screens: { Assignments: AssignmentsScreen, BreakCover: BreakCoverScreen },
  menu: [
    {
      label: t('takeBreak'),
      icon: Coffee,
      roles: NURSING_ROLES,
      section: 'shift',
      destination: { name: 'BreakCover' },
    },
  ],
  PatientPills: CoveredPill,
  HomeNotice: CoverNotices,
  Listener: DutyListener,
};
