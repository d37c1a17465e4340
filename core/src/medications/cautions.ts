import { once, uniq } from 'es-toolkit';
import moment from 'moment';
import type { CalendarDate } from '../time';
import { identifyMedicine } from './identity';
import { createNameMatcher } from './nameMatching';
import type { Medicine } from './schemas';

/** A restriction applies to a medicine with one of its `names`, or with its `id` as an ingredient. */
const AGE_RESTRICTIONS = [
  {
    id: 'aspirin',
    minAge: { years: 16 },
    names: ['aspirin', 'acetylsalicylic', 'ASA', 'Disprin', 'Ecotrin', 'Excedrin', 'Alka-Seltzer'],
  },
  {
    id: 'salicylate',
    minAge: { years: 16 },
    names: ['salicylate', 'subsalicylate', 'Bonjela', 'Pepto-Bismol', 'mouth gel', 'ulcer gel'],
  },
  { id: 'opioid', minAge: { years: 12 }, names: ['codeine', 'tramadol', 'Ultram', 'Nurofen Plus'] },
  {
    id: 'coughAndCold',
    minAge: { years: 6 },
    names: [
      'cough',
      'cold',
      'decongestant',
      'dextromethorphan',
      'guaifenesin',
      'phenylephrine',
      'pseudoephedrine',
      'Benylin',
      'DayQuil',
      'Delsym',
      'Dimetapp',
      'Lemsip',
      'Mucinex',
      'NyQuil',
      'Robitussin',
      'Sudafed',
      'Tixylix',
      'Triaminic',
    ],
  },
  {
    id: 'benzocaine',
    minAge: { years: 2 },
    names: ['benzocaine', 'Orajel', 'Anbesol', 'teething gel', 'numbing gel'],
  },
  { id: 'honey', minAge: { months: 12 }, names: ['honey', 'manuka'] },
  { id: 'ibuprofen', minAge: { months: 6 }, names: [] },
  { id: 'paracetamol', minAge: { weeks: 12 }, names: [] },
] as const;

export type MedicineCaution = (typeof AGE_RESTRICTIONS)[number]['id'];

const UNRELATED_PHRASE_PATTERN = /\bcold (sore|compress|cream|cloth|washcloth|teether|water)/gi;

const getRestrictionMatcher = once(() => createNameMatcher(AGE_RESTRICTIONS));

/** Returns the reasons to ask a doctor before giving `medicine` on `date`. */
export function findMedicineCautions(
  medicine: Medicine,
  birthDate: CalendarDate,
  date: CalendarDate,
): MedicineCaution[] {
  const { ingredients } = identifyMedicine(medicine);
  const restrictions = [
    ...getRestrictionMatcher()(medicine.medName.replace(UNRELATED_PHRASE_PATTERN, ' ')).flat(),
    ...AGE_RESTRICTIONS.filter(({ id }) => ingredients.includes(id)),
  ];
  return uniq(restrictions)
    .filter(({ minAge }) => moment.utc(birthDate).add(minAge).isAfter(moment.utc(date)))
    .map(({ id }) => id);
}
