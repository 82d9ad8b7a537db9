const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'color',
  'kysely',
  'uuid',
  'd3-',
  'internmap',
  'ensure-string',
  'fast-png',
  'iobuffer',
];

/** Returns the options that compile TypeScript, ES modules and `import()` to CommonJS. */
function createTransformOptions(babelOptions) {
  const transformer = [
    'babel-jest',
    { ...babelOptions, presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] },
  ];
  return {
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/{src/core,scripts,bench}/**/*.test.ts'],
      ...createTransformOptions({}),
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src/platform,src/ui,test}/**/*.test.{ts,tsx}'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/setup-native.ts',
      ],
      ...createTransformOptions({ caller: { name: 'metro', bundler: 'metro', platform } }),
    })),
  ],
};
