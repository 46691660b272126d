process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that ship only as ES modules or as untranspiled source. */
const transformed = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@noble',
  'sonner-native',
  'lucide-react-native',
  'msw',
  '@msw',
  'rettime',
  'until-async',
  '@open-draft',
  'cookie',
  'headers-polyfill',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/../../test/screens/set-up.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${transformed.join('|')})`],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
