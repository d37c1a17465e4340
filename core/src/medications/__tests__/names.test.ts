import { findMedicineCautions, identifyMedicine, isSameMedicine, searchMedicines } from '..';
import { MEDICINE_CATALOG, SITES_BY_FORM } from '../catalog';
import { hasCommonIngredient } from '../identity';

describe('identifyMedicine', () => {
  test('resolves every catalog name to the ingredients of its entry, with no caution at age 1', () => {
    for (const { id, names, ingredients, form } of MEDICINE_CATALOG) {
      expect(SITES_BY_FORM).toHaveProperty(form);
      for (const medName of names) {
        const medicine = { medName, medSetId: id };
        expect([medName, identifyMedicine(medicine).ingredients]).toEqual([medName, ingredients]);
        expect(findMedicineCautions(medicine, '2025-01-01', '2026-01-01')).toEqual([]);
      }
    }
  });

  test.each([
    'calpol 120mg/5ml',
    'CALPOL120mg',
    'Infant Tylenol',
    'Children’s Tylenol (grape)',
    'tylenl',
    'tyelnol',
    'tilenall',
    'paracetemol',
    'Paracétamol',
    'acetominophin',
    'APAP',
    'fever all',
    'Calpol sugar free',
    'Calpol for ear ache',
    'non-aspirin acetaminophen',
  ])('reads %j as paracetamol', (medName) => {
    expect(identifyMedicine({ medName }).ingredients).toEqual(['paracetamol']);
    expect(
      isSameMedicine({ medName }, { medName: 'Panadol', medSetId: 'paracetamol-suppository' }),
    ).toBe(true);
  });

  test.each([
    ['ibuprofin', 'Neurofen'],
    ['vit d drops', 'Vitamin D3 400 IU'],
    ['Ddrops', 'Tri-Vi-Sol'],
    ['Augmentin', 'amoxicilin'],
    ['iron', 'Sytron'],
    ['Calpol and Nurofen', 'Advil'],
    ['co-codamol', 'Tylenol'],
    ['Benadryl', 'Benadryl (US/CA)'],
    ['Zorbex 10 mg/ml syrup', 'infant zorbex'],
    ['Нурофен', 'нурофен'],
  ])('counts %j toward %j', (left, right) => {
    expect(hasCommonIngredient({ medName: left }, { medName: right })).toBe(true);
  });

  test.each([
    ['Calpol', 'Calprofen'],
    ['Calpol', 'Calpol Saline Nasal Spray'],
    ['Vitamin D', 'Vitamin K'],
    ['Vitamin C', 'Vitamin D'],
    ['Vitamin B12', 'Vitamin B6'],
    ['prednisone', 'prednisolone'],
    ['ampicillin', 'amoxicillin'],
    ['clobetasol', 'clobetasone'],
    ['omeprazole', 'esomeprazole'],
    ['loratadine', 'desloratadine'],
    ['cetirizine', 'levocetirizine'],
    ['azithromycin', 'erythromycin'],
    ['clotrimazole', 'co-trimoxazole'],
    ['cefixime', 'cefuroxime'],
    ['lactase', 'lactulose'],
    ['Tylenol', 'timolol'],
    ['ibuprofen', 'ketoprofen'],
    ['nystatin cream', 'nystatin'],
    ['erythromycin eye ointment', 'erythromycin'],
    ['eye drops', 'ear drops'],
    ['drops', 'syrup'],
    ['Нурофен', 'Панадол'],
  ])('keeps %j apart from %j', (left, right) => {
    expect(hasCommonIngredient({ medName: left }, { medName: right })).toBe(false);
  });

  test('prefers a recognized name to a stale medSetId, and otherwise uses medSetId', () => {
    const medSetId = 'paracetamol-oral';
    expect(identifyMedicine({ medName: 'Ibuprofen', medSetId }).ingredients).toEqual(['ibuprofen']);
    expect(identifyMedicine({ medName: 'The pink one', medSetId }).ingredients).toEqual([
      'paracetamol',
    ]);
  });

  test.each(['', 'Probiotic', 'Benadryl', 'constructor'])(
    'claims no ingredient for %j',
    (medName) => {
      expect(identifyMedicine({ medName }).ingredients).toEqual([]);
    },
  );
});

describe('searchMedicines', () => {
  const searchNames = (text: string, recentNames: string[] = []) =>
    searchMedicines(
      text,
      recentNames.map((medName) => ({ medName })),
    ).map(({ medName }) => medName);

  test.each([
    ['calp', 'Calpol'],
    ['tylenl', 'Tylenol'],
    ['ibuprofin', 'Ibuprofen'],
    ['vit d', 'Vitamin D'],
    ['amox', 'Amoxicillin'],
  ])('ranks %j as %j', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  test('lists recent medicines first, each once', () => {
    expect(searchNames('calpol', ['calpol'])).toEqual(['calpol']);
    expect(searchNames('', ['Zorbex', 'Calpol', 'zorbex'])).toEqual(['Zorbex', 'Calpol']);
    expect(searchNames('cal', ['Vitamin D', 'Calamine lotion'])[0]).toBe('Calamine lotion');
    expect(searchNames('tylenol', ['Calpol'])).toEqual(['Tylenol']);
  });

  test('offers no look-alike for the exact name of another medicine', () => {
    expect(searchNames('prednisone', ['Prednisolone'])).toEqual([]);
  });
});

describe('findMedicineCautions', () => {
  const findCautions = (medName: string, date: string) =>
    findMedicineCautions({ medName }, '2026-01-01', date);

  test.each([
    ['Calpol', 'paracetamol', '2026-03-25', '2026-03-26'],
    ['infant motrin', 'ibuprofen', '2026-06-30', '2026-07-01'],
    ['Honey and lemon', 'honey', '2026-12-31', '2027-01-01'],
    ['baby oragel', 'benzocaine', '2027-12-31', '2028-01-01'],
    ['cough syrup', 'coughAndCold', '2031-12-31', '2032-01-01'],
    ['Tylenol Cold + Flu', 'coughAndCold', '2031-12-31', '2032-01-01'],
    ['Tylenol with codiene', 'opioid', '2037-12-31', '2038-01-01'],
    ['baby asprin 81mg', 'aspirin', '2041-12-31', '2042-01-01'],
    ['Bonjela', 'salicylate', '2041-12-31', '2042-01-01'],
  ])('flags %j as %s through %s and not from %s', (medName, caution, lastDate, clearDate) => {
    expect(findCautions(medName, lastDate)).toEqual([caution]);
    expect(findCautions(medName, clearDate)).toEqual([]);
  });

  test.each(['aspirin-free Tylenol', 'cold sore cream', 'cod liver oil'])(
    'does not flag %j',
    (medName) => {
      expect(findCautions(medName, '2026-09-01')).toEqual([]);
    },
  );
});
