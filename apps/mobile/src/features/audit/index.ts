import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { AppFeature } from '../../shell/feature';
import { AuditScreen } from './audit-screen';
import { SafetyReportScreen } from './report/safety-report-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    AuditTrail: undefined;
    SafetyReport: undefined;
  }
}

export const audit: AppFeature = {
  screens: { AuditTrail: AuditScreen, SafetyReport: SafetyReportScreen },
  menu: [
    {
      label: t('report'),
      icon: ChartColumn,
      roles: ['charge', 'admin'],
      section: 'safety',
      destination: { name: 'SafetyReport' },
    },
    {
      label: t('trail'),
      icon: ScrollText,
      roles: ['charge', 'admin'],
      section: 'safety',
      destination: { name: 'AuditTrail' },
    },
  ],
};
