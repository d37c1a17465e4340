import { once, uniqBy } from 'es-toolkit';
import Fuse from 'fuse.js';
import { MEDICINE_CATALOG, type MedicineForm } from './catalog';
import { identifyMedicine, isSameMedicine } from './identity';
import { DISTINCT_NAMES, splitWords } from './nameMatching';
import type { Medicine } from './schemas';

export interface MedicineSuggestion extends Medicine {
  /** Absent for a recent medicine. */
  form?: MedicineForm;
}

const MAX_SUGGESTION_COUNT = 4;
const MAX_QUERY_LENGTH = 32;
const SEARCH_OPTIONS = { keys: ['medName'], threshold: 0.34, ignoreDiacritics: true };
/** A catalog match that scores this much worse than the best one is omitted. */
const MAX_SCORE_DIFFERENCE = 0.15;

const getCatalogIndex = once(
  () =>
    new Fuse<MedicineSuggestion>(
      MEDICINE_CATALOG.flatMap(({ id, names, form }) =>
        names.map((medName) => ({ medName, medSetId: id, form })),
      ),
      { ...SEARCH_OPTIONS, includeScore: true, ignoreFieldNorm: true },
    ),
);

function searchCatalog(query: string): MedicineSuggestion[] {
  const results = getCatalogIndex().search(query);
  const maxScore = (results[0]?.score ?? 0) + MAX_SCORE_DIFFERENCE;
  const matches = results.filter(({ score = 0 }) => score <= maxScore).map(({ item }) => item);
  return uniqBy(matches, ({ medSetId }) => medSetId);
}

/** Returns the matches for `text` among `recentMedicines` (newest first), then in the catalog. */
export function searchMedicines(
  text: string,
  recentMedicines: readonly Medicine[],
): MedicineSuggestion[] {
  const query = splitWords(text).join(' ').slice(0, MAX_QUERY_LENGTH);
  const recents = uniqBy(
    recentMedicines.map(({ medName, medSetId }) => ({ medName, medSetId })),
    (medicine) => medicine.medName.toLowerCase() + identifyMedicine(medicine).key,
  );
  if (query === '') {
    return recents.slice(0, MAX_SUGGESTION_COUNT);
  }
  // The exact name of another medicine must not bring up its look-alike.
  const matches = DISTINCT_NAMES.has(query)
    ? recents.filter((medicine) => isSameMedicine(medicine, { medName: query }))
    : [
        ...new Fuse(recents, SEARCH_OPTIONS).search(query).map(({ item }) => item),
        ...searchCatalog(query),
      ];
  // A recent name that was typed replaces the catalog's first entry of that name.
  const getKey = ({ medName, medSetId }: Medicine) => {
    const name = medName.toLowerCase();
    const namesake = matches.find(
      (other) => other.medSetId && other.medName.toLowerCase() === name,
    );
    return `${medSetId ?? namesake?.medSetId}/${name}`;
  };
  return uniqBy(matches, getKey).slice(0, MAX_SUGGESTION_COUNT);
}
