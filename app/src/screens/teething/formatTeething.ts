import {
  findTooth,
  TEETHING_SYMPTOMS,
  toLocalDate,
  type CalendarDate,
  type TeethingEvent,
  type Tooth,
} from '@moonwren/core';
import { formatAge } from '@i18n/formatDuration';
import { formatRelativeDay } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'teething');

/** "Lower left canine", or "Lower canines" if `count` is 2. */
export function formatToothName({ jaw, side, kind }: Tooth, count = 1): string {
  return t(count === 1 ? 'toothName' : 'pairName', {
    jaw: t(`jaw.${jaw}`),
    side: t(`side.${side}`),
    kind: t(`kind.${kind}`, { count }),
  });
}

export function formatUsualAge({ usualMonths: { min, max } }: Tooth): string {
  return t('usualAge', { min, max });
}

/** "Dec 9, at 7 months". */
export function formatEruptionDate(
  event: TeethingEvent,
  birthDate: CalendarDate,
  today: CalendarDate,
): string {
  const date = toLocalDate(event.start);
  const day = formatRelativeDay(date, today);
  return date > birthDate
    ? t('eruptedAt', { day, age: formatAge(birthDate, date) })
    : t('eruptedAtBirth', { day });
}

export function formatTeethingSummary({ tooth: code, symptoms }: TeethingEvent): string {
  const tooth = findTooth(code);
  const symptomLabels = TEETHING_SYMPTOMS.filter((symptom) => symptoms?.includes(symptom)).map(
    (symptom) => t(`symptom.${symptom}`),
  );
  return joinDetails(tooth && formatToothName(tooth), symptomLabels.join(', '));
}
