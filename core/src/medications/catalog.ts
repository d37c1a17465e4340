import entries from './catalog.json';

/** An ingredient counts separately per site, so that nystatin cream is not a dose of oral nystatin. */
export const SITES_BY_FORM = {
  liquid: 'systemic',
  drops: 'systemic',
  powder: 'systemic',
  granules: 'systemic',
  tablet: 'systemic',
  oralGel: 'systemic',
  suppository: 'systemic',
  injection: 'systemic',
  inhalation: 'airway',
  nasalDrops: 'airway',
  topical: 'skin',
  eyeDrops: 'eye',
  eyeOintment: 'eye',
  earDrops: 'ear',
} as const;
export type MedicineForm = keyof typeof SITES_BY_FORM;
export type Site = (typeof SITES_BY_FORM)[MedicineForm];

export interface CatalogEntry {
  id: string;
  /** The generic name, then synonyms and brands. */
  names: string[];
  ingredients: string[];
  form: MedicineForm;
}

export const MEDICINE_CATALOG = entries as CatalogEntry[];
