// Node implements all of Intl and Hermes does not. Removing the difference makes
// code that would throw on a phone throw in Jest too.
const UNSUPPORTED_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of UNSUPPORTED_CONSTRUCTORS) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl, 'supportedValuesOf');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

// Hermes on iOS ignores the signDisplay option.
Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct: (NumberFormat, [locales, options]) =>
    new NumberFormat(locales, { ...options, signDisplay: undefined }),
});
