/** Each layer may import only those before it. */
const CORE_LAYERS = [
  'lib',
  'ports',
  'database',
  'attachments',
  'settings',
  'parties',
  'products',
  'stock',
  'counting',
  'orders',
  'fulfilment',
  'reordering',
  'payments',
  'search',
  'statistics',
  'documents',
  'spreadsheets',
  'backup',
  'workflows',
];
const UI_LAYERS = ['(theme|i18n|routes)', 'hooks', 'components', 'screens', '(shell|App)'];
const DEVICE_MODULES = 'expo-(?!font|status-bar)';
const TEST_FILES = '\\.test\\.tsx?$';

function createRule(name, fromPath, to, fromPathNot = []) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: [TEST_FILES, ...fromPathNot] }, to };
}

function createLayerRules(directory, layers) {
  return layers.slice(0, -1).map((layer, layerIndex) =>
    createRule('layer-order', `^${directory}/${layer}`, {
      path: `^${directory}/(${layers.slice(layerIndex + 1).join('|')})`,
    }),
  );
}

module.exports = {
  forbidden: [
    createRule('no-cycle', '^(src|dev)/', { circular: true }),
    ...createLayerRules('src', ['core', 'platform', 'ui']),
    ...createLayerRules('src/core', CORE_LAYERS),
    ...createLayerRules('src/ui', UI_LAYERS),
    createRule('core-module-through-index', '^src/(core/[^/]+|platform|ui)/', {
      path: '^src/core/',
      pathNot: ['^src/$1/', '^src/core/[^/]+/index\\.ts$'],
    }),
    createRule('independent-screen-features', '^src/ui/screens/([^/]+)/', {
      path: '^src/ui/screens/',
      pathNot: '^src/ui/screens/$1/',
    }),
    createRule('no-tooling-in-source', '^(src/|index)', { path: '^(dev|test|e2e|bench|scripts)/' }),
    createRule('headless-core', '^src/core/', { path: 'node_modules/(react|expo|@expo|@react)' }),
    createRule('sql-only-in-core', '^src/(platform|ui)/', { path: 'node_modules/kysely' }),
    createRule('device-modules-only-in-adapters', '^src/', { path: `node_modules/${DEVICE_MODULES}` }, [
      '^src/platform/expo/',
    ]),
    createRule('adapters-only-in-entry-point', '^src/', { path: '^src/platform/expo/' }, [
      '^src/platform/expo/',
    ]),
    createRule('no-platform-specific-file', '\\.(web|native|ios|android)\\.tsx?$', {}),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|public)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
