import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { field: 14, card: 20, sheet: 28, pill: 999 } as const;
/** The smallest target for a gloved thumb. */
export const touchSize = 48;
/** On a wide screen, forms and lists keep to a column that the eye can follow. */
export const columnWidth = 640;

export const fontFiles = { Lexend_400Regular, Lexend_500Medium, Lexend_600SemiBold };

export const typeScale = {
  display: { fontFamily: 'Lexend_600SemiBold', fontSize: 30, lineHeight: 36 },
  title: { fontFamily: 'Lexend_600SemiBold', fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: 'Lexend_600SemiBold', fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: 'Lexend_500Medium', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Lexend_400Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Lexend_500Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Lexend_400Regular', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontFiles }>;

/** Red is `stop` and means nothing else. A patient who needs someone now is `urgent`. */
export type Tone = 'neutral' | 'info' | 'pass' | 'caution' | 'urgent' | 'stop';

export interface Theme {
  isDark: boolean;
  colors: Record<
    'ground' | 'surface' | 'ink' | 'muted' | 'action' | 'onSolid' | 'line' | 'outline' | 'scrim',
    string
  >;
  /** `ink` reads on its `soft`, the ground and the surface. `onSolid` reads on any `ink`. */
  tones: Record<Tone, { soft: string; ink: string }>;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: {
      ground: '#E8EDF9',
      surface: '#FFFFFF',
      ink: '#17213C',
      muted: '#4B5777',
      action: '#2F4BA6',
      onSolid: '#FFFFFF',
      line: '#D5DCEE',
      outline: '#74809F',
      scrim: '#17213C99',
    },
    tones: {
      neutral: { soft: '#DFE4F1', ink: '#414C69' },
      info: { soft: '#D6E0FB', ink: '#2F4BA6' },
      pass: { soft: '#D5F2E1', ink: '#0F6238' },
      caution: { soft: '#FFEBC0', ink: '#734700' },
      urgent: { soft: '#F5DCFB', ink: '#811A9B' },
      stop: { soft: '#FFE0DD', ink: '#AE1A14' },
    },
  },
  dark: {
    isDark: true,
    colors: {
      ground: '#0E1423',
      surface: '#1B2339',
      ink: '#EAEEFA',
      muted: '#AAB5D2',
      action: '#A9BEFF',
      onSolid: '#0E1423',
      line: '#2F3A58',
      outline: '#7C89AC',
      scrim: '#000000B3',
    },
    tones: {
      neutral: { soft: '#2B3550', ink: '#C6CEE5' },
      info: { soft: '#27376A', ink: '#B9CAFF' },
      pass: { soft: '#133D2B', ink: '#86E2B0' },
      caution: { soft: '#45330C', ink: '#FFD27A' },
      urgent: { soft: '#481D56', ink: '#F0B5FF' },
      stop: { soft: '#561A18', ink: '#FFB1AA' },
    },
  },
};

/** The same by day and by night, so that a stop is known at a glance. */
export const stopScreenColors = { ground: '#B81812', ink: '#FFFFFF' };
export const viewfinderColors = { ground: '#0E1423', sight: '#FFFFFFCC', shade: '#0E142380' };

export type Ink = 'ink' | 'muted' | 'action' | 'onSolid' | Tone;

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useInk(ink: Ink): string {
  const { colors, tones } = useTheme();
  return ink === 'ink' || ink === 'muted' || ink === 'action' || ink === 'onSolid'
    ? colors[ink]
    : tones[ink].ink;
}
