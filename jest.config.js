// Packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@scure',
  'standard-navigation',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  setupFiles: ['<rootDir>/test/native/mockNativeModules.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
});

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
