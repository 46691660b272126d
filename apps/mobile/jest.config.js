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
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  // As in a phone build. The default engine has every class and async function rewritten, which is slower.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const transformer = [babelJest, { ...babelOptions, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/../../test/screens/set-up.ts'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    // Looking up a global is slow inside Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
    transformIgnorePatterns: [`/node_modules/(?!${transformed.join('|')})`],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: '100%', testTimeout: 120_000 };
