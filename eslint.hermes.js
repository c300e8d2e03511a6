// What Node and Chromium provide and the phone lacks. The tests and the preview cannot notice a use of these.
// The lists hold for Hermes 250829098 with the polyfills of React Native 0.86 and Expo SDK 57.

const message = 'It does not exist on Hermes.';

const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'toWellFormed',
  'unref',
];

const ITERATOR_CALL =
  ":matches(CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/], CallExpression[callee.property.name='matchAll'])";

const MISSING_SYNTAX = {
  'An iterator helper': `MemberExpression[property.name!='next'] > ${ITERATOR_CALL}.object`,
  'A Set operation': "MemberExpression[property.name=/^(union|intersection|difference)$/][object.name!='z']",
  "An AbortSignal's reason":
    "MemberExpression[property.name='reason']:matches([object.name=/[sS]ignal$/], [object.property.name=/[sS]ignal$/])",
  'The signal option of a listener':
    "CallExpression[callee.property.name='addEventListener'] > ObjectExpression > [key.name='signal']",
  'A TextDecoder for an encoding other than UTF-8':
    "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
  'A member of process other than env': "MemberExpression[object.name='process'][property.name!='env']",
};

module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    ...Object.entries(MISSING_SYNTAX).map(([subject, selector]) => ({
      selector,
      message: `${subject} does not exist on Hermes.`,
    })),
  ],
};
