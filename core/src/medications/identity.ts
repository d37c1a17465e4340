import { intersection, memoize, once, uniq, uniqBy } from 'es-toolkit';
import { MEDICINE_CATALOG, SITES_BY_FORM, type CatalogEntry, type Site } from './catalog';
import { createNameMatcher, splitWords } from './nameMatching';
import type { Dose, Medicine } from './schemas';

interface MedicineIdentity {
  /** Equal for every name of one medicine. */
  key: string;
  /** Empty if the medicine is not in the catalog. */
  ingredients: string[];
  /** Two medicines that have one of these in common count toward each other's limits. */
  matchKeys: string[];
}

/** Strengths, oral forms and age groups, which do not distinguish one medicine from another. */
const DESCRIPTOR_PATTERN =
  /\(.*?\)|[\d.,]+\s*(%|(mg|mcg|g|ml|iu)\b)|\b(infants?|baby|child(ren)?|kids?|oral|liquid|syrup|suspension|solution|drops?|ml)\b(['’]s)?/gi;
const SITE_PATTERNS: [Site, RegExp][] = [
  ['eye', /\b(eyes?|ophthalmic)\b/i],
  ['skin', /\b(cream|ointment|topical|skin)\b/i],
];

const getCatalogMatcher = once(() => createNameMatcher(MEDICINE_CATALOG));

/** Chooses among the entries that share a name. A name of different ingredients identifies none. */
function selectEntry(
  candidates: CatalogEntry[],
  { medName, medSetId }: Medicine,
): CatalogEntry | undefined {
  const pickedEntry = candidates.find(({ id }) => id === medSetId);
  if (pickedEntry || uniq(candidates.map(({ ingredients }) => ingredients.join())).length > 1) {
    return pickedEntry;
  }
  const [site] = SITE_PATTERNS.find(([, pattern]) => pattern.test(medName)) ?? [];
  return candidates.find(({ form }) => SITES_BY_FORM[form] === site) ?? candidates[0];
}

/** `medName` takes precedence, since an edit of it through the API can leave `medSetId` stale. */
function findEntries(medicine: Medicine): CatalogEntry[] {
  const namedEntries = getCatalogMatcher()(medicine.medName).flatMap(
    (candidates) => selectEntry(candidates, medicine) ?? [],
  );
  return namedEntries.length > 0
    ? namedEntries
    : MEDICINE_CATALOG.filter(({ id }) => id === medicine.medSetId);
}

function createIdentity(medicine: Medicine): MedicineIdentity {
  const { medName } = medicine;
  const entries = findEntries(medicine);
  const ingredientKeys = uniq(
    entries.flatMap(({ ingredients, form }) =>
      ingredients.map((ingredient) => `${SITES_BY_FORM[form]}:${ingredient}`),
    ),
  ).sort();
  const baseName = splitWords(medName.replace(DESCRIPTOR_PATTERN, ' ')).join('');
  const nameKey = `${SITES_BY_FORM[entries[0]?.form ?? 'liquid']}:${baseName || medName.toLowerCase()}`;
  return {
    key: ingredientKeys.join('+') || nameKey,
    ingredients: uniq(entries.flatMap(({ ingredients }) => ingredients)),
    matchKeys: [...ingredientKeys, nameKey],
  };
}

export const identifyMedicine: (medicine: Medicine) => MedicineIdentity = memoize(createIdentity, {
  getCacheKey: ({ medName, medSetId }: Medicine) => `${medSetId}/${medName}`,
});

export function isSameMedicine(left: Medicine, right: Medicine): boolean {
  return identifyMedicine(left).key === identifyMedicine(right).key;
}

export function hasCommonIngredient(left: Medicine, right: Medicine): boolean {
  return (
    intersection(identifyMedicine(left).matchKeys, identifyMedicine(right).matchKeys).length > 0
  );
}

/** Returns one group per medicine, in the order of each one's first appearance in `doses`. */
export function groupDosesByMedicine(
  doses: readonly Dose[],
): { medicine: Medicine; doses: Dose[] }[] {
  return uniqBy(doses, (dose) => identifyMedicine(dose).key).map((medicine) => ({
    medicine,
    doses: doses.filter((dose) => isSameMedicine(dose, medicine)),
  }));
}
