const { plugins } = require('./babel.config');

const ESM_PACKAGES = [
  '@?react-native[^/]*',
  '@dr.pogodin/react-native-fs',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-[^/]+',
  'internmap',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`];

const nodeBabelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
  plugins,
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/app/**/*.test.tsx'],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/app/jest.setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{app,core,dev,server}/**/*.test.ts'],
      transform: { '\\.(m?js|ts)$': ['babel-jest', nodeBabelOptions] },
      transformIgnorePatterns,
      testEnvironment: '<rootDir>/dev/testing/timeZoneEnvironment.js',
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
