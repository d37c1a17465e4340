import type { CareUrgency, LogStage } from '@moonwren/core';
import type symptomStrings from '@i18n/en/symptoms';

interface WarningSign {
  key: keyof typeof symptomStrings.signs.item;
  /** Default: both pregnancy and the year after a birth. */
  stage?: LogStage;
}

const WARNING_SIGNS: Record<CareUrgency, readonly WarningSign[]> = {
  emergency: [{ key: 'chest' }, { key: 'fainting' }, { key: 'harm' }, { key: 'severePressure' }],
  now: [
    { key: 'movement', stage: 'pregnancy' },
    { key: 'bleeding', stage: 'pregnancy' },
    { key: 'pretermLabor', stage: 'pregnancy' },
    { key: 'heavyBleeding', stage: 'postpartum' },
    { key: 'headache' },
    { key: 'vision' },
    { key: 'swelling' },
    { key: 'fever' },
    { key: 'abdominalPain' },
    { key: 'vomiting' },
    { key: 'limb' },
    { key: 'heart' },
    { key: 'exhaustion' },
  ],
  today: [
    { key: 'highPressure' },
    { key: 'nausea' },
    { key: 'itching', stage: 'pregnancy' },
    { key: 'noMovement', stage: 'pregnancy' },
    { key: 'lowMood' },
  ],
};

export function listWarningSigns(urgency: CareUrgency, currentStage: LogStage) {
  return WARNING_SIGNS[urgency]
    .filter(({ stage = currentStage }) => stage === currentStage)
    .map(({ key }) => key);
}
