import type { Dose, Instant } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { formatDoseTime } from '../formatMedicine';

/** Returns a function that gives the `time` and `author` values of a message about a dose. */
export function useDoseAttribution() {
  const { t } = useTranslation('medications');
  const getAuthorLabel = useAuthorLabel();
  return (dose: Dose, now: Instant) => ({
    time: formatDoseTime(dose.start, now),
    author: getAuthorLabel(dose) ?? t('byYou'),
  });
}
