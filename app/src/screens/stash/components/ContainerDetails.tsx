import { getFreshness, type ContainerState } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { joinDetails } from '@i18n/joinDetails';
import { FRESHNESS_ACCENTS } from '../containerStyles';
import { formatBestBy, formatMilkTime, formatUseBy } from '../formatStash';

interface ContainerDetailsProps {
  state: ContainerState;
  hasLocation: boolean;
}

/** The lines under a container's volume: its use-by, and what identifies it on a shelf. */
export function ContainerDetails({ state, hasLocation }: ContainerDetailsProps) {
  const { t } = useTranslation('stash');
  const now = useNow();
  const freshness = getFreshness(state, now);
  return (
    <>
      <Typography
        variant={freshness === 'fresh' ? 'detail' : 'label'}
        tone={freshness === 'fresh' ? 'textSoft' : FRESHNESS_ACCENTS[freshness]}>
        {formatBestBy(state, now) ?? formatUseBy(state, now)}
      </Typography>
      <Typography variant="small" tone="textSoft">
        {joinDetails(
          hasLocation && t(`location.${state.location}`),
          state.isThawed && t('thawed'),
          state.container.label || t('pumpedAt', { time: formatMilkTime(state.pumpedAt, now) }),
        )}
      </Typography>
    </>
  );
}
