import type { Dose, Instant } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { formatDoseTime, formatDoseTitle } from '../formatMedicine';

export function useDoseFormatter() {
  const { t } = useTranslation('medications');
  const getAuthorLabel = useAuthorLabel();

  const getAttribution = (dose: Dose, now: Instant) => ({
    time: formatDoseTime(dose.start, now),
    author: getAuthorLabel(dose) ?? t('byYou'),
  });
  /** One line per dose: "Calpol · 2.5 ml, 01:10 by Dad". */
  const formatDoseLines = (doses: readonly Dose[], now: Instant) =>
    doses
      .map((dose) => t('doseLine', { entry: formatDoseTitle(dose), ...getAttribution(dose, now) }))
      .join('\n');

  return { getAttribution, formatDoseLines };
}
