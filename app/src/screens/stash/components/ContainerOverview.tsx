import { getFreshness, hasMilk, type ContainerState } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, Panel, Row, Tag, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { FRESHNESS_ACCENTS } from '../containerStyles';
import { formatBestBy, formatMilkTime, formatUseBy } from '../formatStash';

export function ContainerOverview({ state }: { state: ContainerState }) {
  const { t } = useTranslation('stash');
  const now = useNow();
  const units = useUnits();
  const location = joinDetails(t(`location.${state.location}`), state.isThawed && t('thawed'));
  return (
    <Panel>
      <Row justify="space-between" wrap>
        <Typography variant="hero">
          {hasMilk(state)
            ? formatQuantity('volume', state.remainingMl, units)
            : t('container.empty')}
        </Typography>
        {hasMilk(state) && <Tag accent="pump" label={location} />}
      </Row>
      <Column gap="tiny">
        {hasMilk(state) && (
          <Typography variant="strong" tone={FRESHNESS_ACCENTS[getFreshness(state, now)]}>
            {joinDetails(formatBestBy(state, now), formatUseBy(state, now))}
          </Typography>
        )}
        <Typography variant="detail" tone="textSoft">
          {t('pumpedAt', { time: formatMilkTime(state.pumpedAt, now) })}
        </Typography>
      </Column>
    </Panel>
  );
}
