import type { CareUrgency } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';

interface CareWarningProps {
  urgency: CareUrgency;
  /** One or two sentences on what needs checking. */
  reason: string;
}

/** An alert that leads with who to call and how soon. */
export function CareWarning({ urgency, reason }: CareWarningProps) {
  const { t } = useTranslation('symptoms');
  return (
    <Notice
      accent={urgency === 'today' ? 'warning' : 'danger'}
      title={t(`call.${urgency}`)}
      message={reason}
    />
  );
}
