import type { Config } from 'jest';

/** Packages that ship only as ES modules or uncompiled source. */
const COMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@legendapp',
  '@ronradtke',
  'standard-navigation',
  'markdown-it',
  'get-east-asian-width',
  'entities',
  'uuid',
  'get-port',
];

// Leaves Node's fetch in place of Expo's native one, for the tests' own calls to the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function project(platform: 'ios' | 'android') {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    // The same code that Metro would make, React Compiler included.
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babel] as [string, typeof babel] },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest has no XMLHttpRequest. Node's build lets the screens talk to a real server.
      '^axios$': 'axios/dist/node/axios.cjs',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.ts'],
  };
}

const config: Config = {
  projects: [project('ios'), project('android')],
  testTimeout: 240_000,
};

export default config;
