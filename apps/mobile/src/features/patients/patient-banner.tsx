import { allergyList, type Patient } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimes } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { PassIcon } from '../../ui/pass-icon';
import { Pill } from '../../ui/pill';
import { BackButton } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { useBand } from './identification';
import { formatAllergies, formatIdentifiers, useHasSimilarName } from './identity';
import { t } from './strings';

/** The banner does not scroll, so at larger scales it and the keyboard would leave no room for a form. */
const MAX_FONT_SCALE = 1.25;
/** A longer name would wrap to many lines beside several buttons, so it gets the banner's full width. */
const MAX_INLINE_NAME_LENGTH = 30;

export function SimilarNamePill({
  patient,
  maxFontScale,
}: {
  patient: Patient;
  maxFontScale?: number;
}): ReactNode {
  return (
    useHasSimilarName(patient) && (
      <Pill tone="caution" icon={Users} label={t('similarName')} maxFontScale={maxFontScale} />
    )
  );
}

function AllergyPill({ chart }: { chart: Chart }): ReactNode {
  const { status } = allergyList(chart.patient, chart.records);
  const label = formatAllergies(chart);
  return status === 'none-known' ? (
    <Pill label={label} maxFontScale={MAX_FONT_SCALE} />
  ) : (
    <Pill tone="caution" icon={ShieldAlert} label={label} maxFontScale={MAX_FONT_SCALE} />
  );
}

function BandStatus({ patient }: { patient: Patient }): ReactNode {
  if (!useBand(patient.id)) return null;
  return (
    <Row gap="xs">
      <Icon of={PassIcon} color="pass" size={15} />
      <Text variant="label" color="pass" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('bandScanned')}
      </Text>
    </Row>
  );
}

/** Tops every patient screen. Its children are its buttons. */
export function PatientBanner({
  chart,
  title,
  hasManyButtons,
  children,
}: PropsWithChildren<{ chart: Chart; title: string; hasManyButtons: boolean }>): ReactNode {
  const { patient } = chart;
  const { today } = useTimes();
  const isNameInline = !hasManyButtons || patient.name.length <= MAX_INLINE_NAME_LENGTH;
  const name = (
    <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {patient.name}
    </Text>
  );
  return (
    <Stack gap="xs" role="banner" style={[styles.banner, { backgroundColor: useTheme().colors.surface }]}>
      <Row top={isNameInline} gap="none">
        <BackButton />
        <Stack gap="none" grow style={isNameInline && styles.name}>
          <Text variant="label" color="muted" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('place', { title, room: patient.room })}
          </Text>
          {isNameInline && name}
        </Stack>
        {children}
      </Row>
      <Stack gap="xs" style={styles.facts}>
        {!isNameInline && name}
        <Row wrap gap="xs" style={styles.identifiers}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatIdentifiers(patient, today)}
          </Text>
          <BandStatus patient={patient} />
        </Row>
        <Row wrap gap="xs">
          <AllergyPill chart={chart} />
          <SimilarNamePill patient={patient} maxFontScale={MAX_FONT_SCALE} />
          {patient.dischargedAt !== null && (
            <Pill solid label={t('discharged')} maxFontScale={MAX_FONT_SCALE} />
          )}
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
  name: { paddingTop: space.xs },
  facts: { paddingHorizontal: space.s },
  identifiers: { justifyContent: 'space-between' },
});
