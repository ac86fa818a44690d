/** Top-level modules of src/. Each may import only those listed after it. */
const LAYERS = [
  'device',
  'App',
  'navigation',
  'screens',
  'features',
  'routes',
  'components',
  'state',
  'responsive',
  'theme',
  'i18n',
  'storage',
  'epub',
  'media',
  'services',
  'domain',
  'page',
];

const REACT_FREE_LAYERS = ['storage', 'epub', 'media', 'domain', 'page'];

/** Libraries that only an adapter in src/device/ may import. */
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-quick-base64',
  'react-native-share',
  'react-native-video',
  'react-native-webview',
];

function getRestrictedPatterns(layer) {
  const patterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => ({
    regex: `^@/${upperLayer}(/|$)`,
    message: `Layer ${layer} must not import the upper layer ${upperLayer}.`,
  }));
  // Without parent-relative paths, src/ cannot reach dev/ or test/ or bypass the layer patterns.
  patterns.push({ regex: String.raw`(^|/)\.\./`, message: 'Import through the @/ alias.' });
  if (layer !== 'device') {
    patterns.push({ group: DEVICE_LIBRARIES, message: 'Use the service from src/services/.' });
  }
  if (REACT_FREE_LAYERS.includes(layer)) {
    patterns.push({ regex: '^@?react', message: `Layer ${layer} must run without React.` });
  }
  return patterns;
}

const layerConfigs = LAYERS.map((layer) => ({
  files: [`src/${layer}/**/*.{ts,tsx}`, `src/${layer}.{ts,tsx}`],
  rules: { 'no-restricted-imports': ['error', { patterns: getRestrictedPatterns(layer) }] },
}));

module.exports = { layerConfigs };
