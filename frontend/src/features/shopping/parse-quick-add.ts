export interface ParsedItem {
  name: string;
  /** A count (`2`), a measure (`500 g`), both (`2 × 500 g`) or empty. */
  quantity: string;
  urgent: boolean;
}

/** `name` is the text that remains once `value` is removed. */
type Extraction = { name: string; value: string };

const COUNT = '[1-9]\\d{0,2}';
const AMOUNT = '\\d+(?:[.,/]\\d+)?|[¼½¾]';
const UNIT =
  'kg|g|ml|cl|l|oz|lbs?|dozen|(?:kilo|gram|litre|liter|pint|pack|packet|can|tin|bottle|jar|bag|roll|carton|tub)s?|(?:box|bunch)(?:es)?';
/** After a number, these words make it part of a product's name, as in "7 Up" or "9 volt battery". */
const NAME_WORD =
  '(?:up|in|spice|grain|watt|w|volt|v|inch|percent|%)(?:[ -]|$)';

const URGENT_PATTERN = /(?:^|[ ,]+)\(?urgent\)?[!:.,]*(?= |$)/i;
const COUNT_PATTERNS = [
  `^(?<name>.+?)(?:,? x|,? ?[×*]) ?(?<count>${COUNT})$`,
  `^(?<name>.+?),? (?<count>${COUNT}) ?[x×]$`,
  `^(?<name>.+?), (?<count>${COUNT})$`,
  `^(?<count>${COUNT})(?: ?x | ?× ?)(?<name>.+)$`,
  `^(?<count>${COUNT}) (?!${NAME_WORD}|(?:${UNIT}) )(?<name>\\D.*)$`,
].map((source) => new RegExp(source, 'i'));
const MEASURE_PATTERNS = [
  `^(?<amount>${AMOUNT}) ?(?<unit>${UNIT}) (?:of )?(?<name>.+)$`,
  `^(?<name>.+?),? (?<amount>${AMOUNT}) ?(?<unit>${UNIT})$`,
].map((source) => new RegExp(source, 'i'));

function matchGroups(
  text: string,
  patterns: readonly RegExp[],
): Partial<Record<string, string>> {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.groups ?? {};
}

function extractCount(text: string): Extraction {
  const { name = text, count = '' } = matchGroups(text, COUNT_PATTERNS);
  return { name, value: count };
}

function extractMeasure(text: string): Extraction {
  const { name = text, amount, unit } = matchGroups(text, MEASURE_PATTERNS);
  return { name, value: amount ? `${amount} ${unit}` : '' };
}

function trimSeparators(text: string): string {
  return text.replace(/^[ ,]+|[ ,]+$/g, '');
}

/** Leaves a name with its own capitalization, such as "iPhone cable", unchanged. */
function capitalizeName(name: string): string {
  return /^[a-z][A-Z]/.test(name)
    ? name
    : name.charAt(0).toUpperCase() + name.slice(1);
}

/** Splits typed text such as "Milk ×2, urgent". `name` is empty only if the text has no content. */
export function parseQuickAdd(input: string): ParsedItem {
  const text = trimSeparators(input.replace(/\s+/g, ' '));
  const textWithoutFlag = trimSeparators(text.replace(URGENT_PATTERN, ''));
  const urgent = textWithoutFlag !== text && textWithoutFlag !== '';
  const count = extractCount(urgent ? textWithoutFlag : text);
  const measure = extractMeasure(count.name);

  return {
    name: capitalizeName(measure.name),
    quantity: [count.value, measure.value].filter(Boolean).join(' × '),
    urgent,
  };
}
