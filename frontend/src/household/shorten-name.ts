import { countCodePoints } from '@/domain/text';

const MAX_FULL_NAME_LENGTH = 20;

function getFirstWord(name: string): string {
  return name.split(' ', 1)[0] ?? name;
}

/** Returns the first word of a long `name`, unless it also starts one of `otherNames`. */
export function shortenName(
  name: string,
  otherNames: readonly string[],
): string {
  if (countCodePoints(name) <= MAX_FULL_NAME_LENGTH) return name;
  const firstWord = getFirstWord(name);
  const isAmbiguous = otherNames.some(
    (other) => getFirstWord(other) === firstWord,
  );
  return isAmbiguous ? name : firstWord;
}
