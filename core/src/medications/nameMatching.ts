import { deburr, range } from 'es-toolkit';
import distinctNames from './distinctNames.json';

/** Latin letters, digits, or letters of another script. */
const WORD_PATTERN = /[a-z]+|\d+|[\u0370-\u1fff\u2c00-\ud7ff]+/g;
/** Mentions of something that the product does not contain: "aspirin-free", "Calpol saline spray". */
const ABSENT_INGREDIENT_PATTERN =
  /\b(non|without)[\s-]+[a-z]+|\b(sugar|dye|colou?r|alcohol|aspirin|benzocaine|honey)[\s-]+free\b|\bcalpol(?=\s+(saline|nasal|vapou?r))/g;

const WORD_EXPANSIONS = new Map([
  ['vit', ['vitamin']],
  ['vitd', ['vitamin', 'd']],
  ['ddrops', ['vitamin', 'd']],
  ['vitamine', ['vitamin']],
  ['vitamina', ['vitamin']],
  ['apap', ['paracetamol']],
  ['paracet', ['paracetamol']],
  ['codamol', ['paracetamol', 'codeine']],
  ['cocodamol', ['paracetamol', 'codeine']],
  ['ibu', ['ibuprofen']],
  ['amox', ['amoxicillin']],
]);

/** Other substances and ordinary words whose spelling is within typo distance of a known name. */
export const DISTINCT_NAMES = new Set(distinctNames);

const MAX_NAME_WORD_COUNT = 5;
const ONE_TYPO_MIN_LENGTH = 5;
const TWO_TYPOS_MIN_LENGTH = 9;

export function splitWords(text: string): string[] {
  const words = deburr(text)
    .toLowerCase()
    .replace(ABSENT_INGREDIENT_PATTERN, ' ')
    .match(WORD_PATTERN);
  return (words ?? []).flatMap((word) => WORD_EXPANSIONS.get(word) ?? word);
}

/** An edit is an insertion, a deletion, a substitution or a transposition of adjacent letters. */
function isWithinEditDistance(left: string, right: string, maxDistance: number): boolean {
  if (left === right) {
    return true;
  }
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) {
    return false;
  }
  if (left[0] === right[0]) {
    return isWithinEditDistance(left.slice(1), right.slice(1), maxDistance);
  }
  const matchesAfter = (leftOffset: number, rightOffset: number) =>
    isWithinEditDistance(left.slice(leftOffset), right.slice(rightOffset), maxDistance - 1);
  const isTransposed = left[0] === right[1] && left[1] === right[0];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    (isTransposed && matchesAfter(2, 2))
  );
}

/** Equal for spellings that differ in their vowels and doubled letters: "Tylenol" and "Tilenall". */
function toPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])/g, 's')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

function isSpellingOf(word: string, nameWord: string): boolean {
  if (nameWord.length < ONE_TYPO_MIN_LENGTH || DISTINCT_NAMES.has(word)) {
    return word === nameWord;
  }
  if (word[0] !== nameWord[0]) {
    return nameWord.length > ONE_TYPO_MIN_LENGTH && isWithinEditDistance(word, nameWord, 1);
  }
  return (
    isWithinEditDistance(word, nameWord, nameWord.length < TWO_TYPOS_MIN_LENGTH ? 1 : 2) ||
    (nameWord.length > ONE_TYPO_MIN_LENGTH && toPhoneticKey(word) === toPhoneticKey(nameWord))
  );
}

/**
 * Returns a function that finds the names of `items` in free text, as whole words, longest first.
 * Its result holds, for each name found, every item with that name.
 */
export function createNameMatcher<Item extends { names: readonly string[] }>(
  items: readonly Item[],
): (text: string) => Item[][] {
  const names = items.flatMap((item) =>
    item.names.map(splitWords).map((words) => ({ item, words, compactName: words.join('') })),
  );

  function findItems(phrase: string[]): Item[] {
    const compactPhrase = phrase.join('');
    const exactMatches = names.filter(({ compactName }) => compactName === compactPhrase);
    const matches =
      exactMatches.length > 0
        ? exactMatches
        : names.filter(
            ({ words }) =>
              words.length === phrase.length &&
              words.every((word, index) => isSpellingOf(phrase[index] ?? '', word)),
          );
    return matches.map(({ item }) => item);
  }

  function matchWords(words: string[]): Item[][] {
    for (const wordCount of range(Math.min(MAX_NAME_WORD_COUNT, words.length), 0, -1)) {
      const matchedItems = findItems(words.slice(0, wordCount));
      if (matchedItems.length > 0) {
        return [matchedItems, ...matchWords(words.slice(wordCount))];
      }
    }
    return words.length > 1 ? matchWords(words.slice(1)) : [];
  }

  return (text) => matchWords(splitWords(text));
}
