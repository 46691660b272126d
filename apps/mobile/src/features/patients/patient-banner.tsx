import { allergyList, type Patient } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { BackButton } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { useBand } from './identification';
import { formatAllergies, formatIdentifiers, useHasSimilarName } from './identity';
import { t } from './strings';

export function SimilarNamePill({ patient }: { patient: Patient }): ReactNode {
  return useHasSimilarName(patient) && <Pill tone="caution" icon={Users} label={t('similarName')} />;
}

function AllergyPill({ chart }: { chart: Chart }): ReactNode {
  const { status } = allergyList(chart.patient, chart.records);
  const label = formatAllergies(chart);
  return status === 'none-known' ? (
    <Pill label={label} />
  ) : (
    <Pill tone="caution" icon={ShieldAlert} label={label} />
  );
}

/** Tops every patient screen. Its children are its buttons. */
export function PatientBanner({
  chart,
  title,
  children,
}: PropsWithChildren<{ chart: Chart; title: string }>): ReactNode {
  const { patient } = chart;
  const { today } = useTimes();
  return (
    <Stack gap="xs" role="banner" style={[styles.banner, { backgroundColor: useTheme().colors.surface }]}>
      <Row gap="none">
        <BackButton />
        <Stack gap="none" grow>
          <Text variant="label" color="muted" role="heading">
            {t('place', { title, room: patient.room })}
          </Text>
          <Text variant="heading">{patient.name}</Text>
        </Stack>
        {children}
      </Row>
      <Stack gap="xs" style={styles.facts}>
        <Text variant="label">{formatIdentifiers(patient, today)}</Text>
        <Row wrap gap="xs">
          <AllergyPill chart={chart} />
          <SimilarNamePill patient={patient} />
          {patient.dischargedAt !== null && <Pill solid label={t('discharged')} />}
          {useBand(patient.id) && <Pill tone="pass" icon={CircleCheck} label={t('bandScanned')} />}
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.xs,
    paddingBottom: space.s + 2,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  facts: { paddingHorizontal: space.m },
});
