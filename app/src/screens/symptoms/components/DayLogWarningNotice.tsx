import { isCatalogSymptom, type DayLogWarning } from '@moonwren/core';
import { compact } from 'es-toolkit';
import { Notice } from '@components/ui';
import { i18n } from '@i18n/i18n';
import { CareWarning } from './CareWarning';

const t = i18n.getFixedT(null, 'symptoms');

/** Bounds the notice's height, as it shares a form's footer with Save. */
const MAX_NAMED_SIGN_COUNT = 3;

function formatSigns(warnings: readonly DayLogWarning[]): string {
  const signs = warnings
    .slice(0, MAX_NAMED_SIGN_COUNT)
    .map(({ sign }) => (isCatalogSymptom(sign) ? t(`name.${sign}`) : t(`bleeding.${sign}`)))
    .join(', ')
    .toLowerCase();
  const count = warnings.length - MAX_NAMED_SIGN_COUNT;
  return count > 0 ? t('warning.moreSigns', { signs, count }) : signs;
}

interface DayLogWarningNoticeProps {
  /** Most urgent first. */
  warnings: readonly DayLogWarning[];
  /** True if the signs are old enough to have passed. */
  isPast?: boolean;
  /** Omits everything but who to call and how soon. */
  isTitleOnly?: boolean;
}

/** One notice for all of `warnings`, at the highest urgency among them. */
export function DayLogWarningNotice({ warnings, isPast, isTitleOnly }: DayLogWarningNoticeProps) {
  const urgency = warnings[0]?.urgency;
  if (urgency === undefined) {
    return null;
  }
  const signs = formatSigns(warnings);
  if (isPast) {
    const message = isTitleOnly ? undefined : t('warning.past', { signs });
    return <Notice accent="warning" title={t('warning.pastTitle')} message={message} />;
  }
  const physicalWarnings = warnings.filter(({ sign }) => sign !== 'thoughts_of_harm');
  const offersCrisisLine = urgency === 'emergency' && physicalWarnings[0]?.urgency !== 'emergency';
  const sentences = offersCrisisLine
    ? [
        t('warning.harm'),
        physicalWarnings.length > 0 && t('warning.now', { signs: formatSigns(physicalWarnings) }),
      ]
    : [t(`warning.${urgency}`, { signs })];
  return (
    <CareWarning
      urgency={urgency}
      reason={isTitleOnly ? undefined : compact(sentences).join(' ')}
    />
  );
}
