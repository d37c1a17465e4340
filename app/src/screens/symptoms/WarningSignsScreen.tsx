import { CARE_URGENCIES, type CareUrgency, type LogStage } from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlyphBadge, ListPanel, Notice, Row, Screen, Typography } from '@components/ui';
import { useActivePregnancy } from '@screens/pregnancy/hooks/useActivePregnancy';
import { SPACE } from '@theme/metrics';
import { getUrgencyAccent } from './components/CareWarning';
import { listWarningSigns } from './warningSigns';

const URGENCY_ICONS: Record<CareUrgency, LucideIcon> = {
  emergency: Siren,
  now: Phone,
  today: Clock,
};

function WarningSignList({ urgency, stage }: { urgency: CareUrgency; stage: LogStage }) {
  const { t } = useTranslation('symptoms');
  const accent = getUrgencyAccent(urgency);
  return (
    <ListPanel>
      <Row gap="medium" wrap={false} style={styles.row}>
        <GlyphBadge icon={URGENCY_ICONS[urgency]} accent={accent} />
        <Typography variant="strong" tone={accent} role="heading">
          {t(`signs.heading.${urgency}`)}
        </Typography>
      </Row>
      {listWarningSigns(urgency, stage).map((key) => (
        <Typography key={key} style={styles.row}>
          {t(`signs.item.${key}`)}
        </Typography>
      ))}
    </ListPanel>
  );
}

export function WarningSignsScreen() {
  const { t } = useTranslation('symptoms');
  const stage = useActivePregnancy() ? 'pregnancy' : 'postpartum';
  return (
    <Screen title={t('signs.title')} subtitle={t(`signs.subtitle.${stage}`)}>
      {CARE_URGENCIES.map((urgency) => (
        <WarningSignList key={urgency} urgency={urgency} stage={stage} />
      ))}
      <Notice message={t(`signs.advice.${stage}`)} />
      <Typography variant="small" tone="textMuted">
        {t('signs.source')}
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.medium } });
