import type { Baby, Eruption } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow, SectionHeading, Typography } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useCurrentDate } from '@hooks/useNow';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { formatEruptionDate, formatToothName, formatUsualAge } from '../formatTeething';

export function EruptionList({ baby, eruptions }: { baby: Baby; eruptions: readonly Eruption[] }) {
  const { t } = useTranslation('teething');
  const today = useCurrentDate();
  const getAuthorLabel = useAuthorLabel();
  return (
    <>
      <SectionHeading title={t('order')} />
      <ListPanel>
        {eruptions.map(({ tooth, event, ordinal }) => (
          <ListRow
            key={tooth.code}
            title={`${ordinal}. ${formatToothName(tooth)}`}
            summary={joinDetails(
              formatEruptionDate(event, baby.birthDate, today),
              getAuthorLabel(event),
            )}
            onPress={() => openEntry(event.id)}>
            <Typography variant="small" tone="textMuted">
              {formatUsualAge(tooth)}
            </Typography>
          </ListRow>
        ))}
      </ListPanel>
    </>
  );
}
