import type { CareUrgency } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import type { Accent } from '@theme/palette';

interface CareWarningProps {
  urgency: CareUrgency;
  /** One or two sentences on what needs checking. */
  reason?: string;
}

export function getUrgencyAccent(urgency: CareUrgency): Accent {
  return urgency === 'today' ? 'warning' : 'danger';
}

/** An alert that leads with who to call and how soon. */
export function CareWarning({ urgency, reason }: CareWarningProps) {
  const { t } = useTranslation('symptoms');
  return (
    <Notice accent={getUrgencyAccent(urgency)} title={t(`call.${urgency}`)} message={reason} />
  );
}
