// Takes from Node what the engine on phones lacks, so that a library which needs it fails here too.
const lacking = [
  [Intl, 'Locale PluralRules RelativeTimeFormat ListFormat DisplayNames Segmenter supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
];
for (const [owner, names] of lacking) for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
