import type { CalendarDate } from '@moonwren/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { getApiFailure } from '@api/errors';
import { Glyph, Notice, Row, Typography } from '@components/ui';
import { describeAiFailure } from '../describeAiFailure';
import { usePatterns } from '../hooks/usePatterns';
import { LockedPatterns } from './LockedPatterns';
import { OfflineNotice } from './OfflineNotice';
import { WaitingIndicator } from './WaitingIndicator';

export function PatternStatements({ cycleStart }: { cycleStart: CalendarDate }) {
  const { t } = useTranslation(['ai', 'common']);
  const { summary, isOffline, error, refetch } = usePatterns(cycleStart);
  if (summary) {
    return (
      <>
        {summary.statements.map((statement) => (
          <Row key={statement} gap="medium" align="flex-start" wrap={false}>
            <Glyph icon={Sparkles} tone="sleep" />
            <Typography variant="detail">{statement}</Typography>
          </Row>
        ))}
        <Typography variant="small" tone="textMuted">
          {t('patterns.source', { count: summary.cycleCount })}
        </Typography>
      </>
    );
  }
  if (isOffline) {
    return <OfflineNotice />;
  }
  if (!error) {
    return <WaitingIndicator message={t('patterns.waiting')} />;
  }
  return getApiFailure(error).code === 'premium_required' ? (
    <LockedPatterns onPurchase={refetch} />
  ) : (
    <Notice
      accent="warning"
      message={describeAiFailure(error)}
      action={{ label: t('common:retry'), onPress: refetch }}
    />
  );
}
