// Each entry may import the entries after it. See docs/architecture.md.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['theme'],
  ['store'],
  ['workflows'],
  ['database', 'devices'],
  ['formats'],
  ['domain'],
];
const FIRST_HEADLESS_LAYER_INDEX = LAYERS.findIndex(directories =>
  directories.includes('workflows'),
);

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The app must build with dev/ and test/ deleted.',
};
const NATIVE_IMPORTS = {
  group: [
    '**/services/**',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-ble-plx',
    'react-native-calendar-events',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-mail',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-sqlite-storage',
    'react-native-tts',
    'react-native-vision-camera',
    'react-native-webview',
    'react-native-zip-archive',
  ],
  message: 'Reach native modules through the services object.',
};
const UI_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'react-redux'],
  message: 'This layer must run without React.',
};
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import by subpath.',
}));
const PLATFORM_APIS = {
  name: 'react-native',
  importNames: [
    'Alert',
    'BackHandler',
    'Linking',
    'Modal',
    'PermissionsAndroid',
  ],
  message: 'Use the services object, or a Portal-based sheet or dialog.',
};

function restrictImports(files, { paths = [], patterns = [] }) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...BARREL_IMPORTS, ...paths],
          patterns: [DEV_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const patterns = [NATIVE_IMPORTS];
  if (layerIndex > 0) {
    patterns.push({
      group: LAYERS.slice(0, layerIndex)
        .flat()
        .map(directory => `**/../${directory}/**`),
      message: 'A layer may import only the layers below it.',
    });
  }
  if (layerIndex >= FIRST_HEADLESS_LAYER_INDEX) {
    patterns.push(UI_IMPORTS);
  }
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    { paths: [PLATFORM_APIS], patterns },
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/'],
  env: { es2021: true },
  globals: { performance: 'readonly' },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    ...LAYERS.map(restrictLayerImports),
    restrictImports(['src/services/**', 'index.js'], {}),
    restrictImports(['App.jsx'], {
      paths: [PLATFORM_APIS],
      patterns: [NATIVE_IMPORTS],
    }),
    {
      // Node and browsers have these APIs. Hermes does not.
      files: ['src/**', 'App.jsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'TextDecoder',
          'crypto',
          'document',
          'structuredClone',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Promise', property: 'withResolvers' },
        ],
      },
    },
    {
      files: ['dev/**', 'bench/**', 'test/**'],
      env: { browser: true, node: true },
      rules: { 'no-restricted-imports': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.jsx', '*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
