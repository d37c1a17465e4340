import {
  getBirthMeasurementInstant,
  NEWBORN_COUNT_NAMES,
  summarizeNewborn,
  toLocalDate,
  toLocalInstant,
  type Baby,
  type BirthWeightChange,
  type NewbornSummary,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Notice, Panel, Row, Separator, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatBabyWeight } from '@i18n/formatQuantity';
import { formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';

const EVENT_TYPES = ['feed_breast', 'feed_bottle', 'diaper', 'growth'] as const;

function NewbornCounts({ counts, minimums }: Pick<NewbornSummary, 'counts' | 'minimums'>) {
  const { t } = useTranslation('babyCare', { keyPrefix: 'newborn' });
  return (
    <Row align="flex-start">
      {NEWBORN_COUNT_NAMES.map((name) => {
        const count = counts[name];
        const minimum = minimums[name];
        const label = t(name, { count });
        return (
          <Column
            key={name}
            gap="none"
            fill
            accessible
            role="group"
            aria-label={t('countLabel', { count, label, minimum })}>
            <Typography variant="figure">{count}</Typography>
            <Typography variant="smallLabel" tone={name === 'feeds' ? 'feed' : 'diaper'}>
              {label}
            </Typography>
            <Typography variant="small" tone="textSoft">
              {t('minimum', { minimum })}
            </Typography>
          </Column>
        );
      })}
    </Row>
  );
}

function WeightChangeRow({ baby, change }: { baby: Baby; change?: BirthWeightChange }) {
  const { t } = useTranslation('babyCare', { keyPrefix: 'newborn' });
  const { navigate } = useNavigation();
  const units = useUnits();
  const now = useNow();
  const entry = { babyId: baby.id, type: 'growth' } as const;

  if (change === undefined) {
    const initialValues = { start: getBirthMeasurementInstant(baby.birthDate, now) };
    return (
      <ListRow
        title={t('addBirthWeight')}
        summary={t('addBirthWeightSummary')}
        onPress={() => navigate('Entry', { ...entry, initialValues })}
      />
    );
  }
  if (change.latest === undefined) {
    return (
      <ListRow
        title={t('birthWeight', { weight: formatBabyWeight(change.birthWeightKg, units) })}
        summary={t('addWeight')}
        onPress={() => navigate('Entry', entry)}
      />
    );
  }
  const { percent, weightKg, measuredAt } = change.latest;
  const direction = percent > 0 ? 'above' : 'below';
  return (
    <ListRow
      title={percent === 0 ? t('same') : t(direction, { percent: Math.abs(percent) })}
      summary={joinDetails(
        formatBabyWeight(weightKg, units),
        formatRelativeDay(toLocalDate(measuredAt), toLocalDate(now)),
      )}
      onPress={() => navigate('Growth')}
    />
  );
}

/** What a midwife asks in the first 28 days. */
export function NewbornCard({ baby }: { baby: Baby }) {
  const { t } = useTranslation('babyCare', { keyPrefix: 'newborn' });
  const now = useNow();
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const from = toLocalInstant(baby.birthDate);
  const events = useBabyEvents({ babyIds: [baby.id], types: EVENT_TYPES, from });
  const { dayOfLife, counts, minimums, isWetDiaperOverdue, weightChange } = summarizeNewborn({
    baby,
    events,
    now,
  });
  const weightConcern = weightChange?.latest?.concern;
  const dayLabel = (
    <Typography variant="detail" tone="textSoft">
      {t('day', { day: dayOfLife })}
    </Typography>
  );
  return (
    <Panel title={t('title')} accessory={dayLabel}>
      <NewbornCounts counts={counts} minimums={minimums} />
      {isWetDiaperOverdue ? (
        <Notice accent="warning" title={t('noWetDiaper')} message={t('noWetDiaperAdvice')} />
      ) : (
        <Typography variant="small" tone="textSoft">
          {t('guidance')}
        </Typography>
      )}
      {(isHistoryLoaded || weightChange) && (
        <Column gap="none">
          <Separator />
          <WeightChangeRow baby={baby} change={weightChange} />
          {weightConcern && <Notice accent="warning" message={t(weightConcern)} />}
        </Column>
      )}
    </Panel>
  );
}
