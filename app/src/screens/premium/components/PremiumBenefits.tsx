import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { GlyphBadge, Panel, Row, Typography } from '@components/ui';
import { SIZE } from '@theme/metrics';

const BENEFITS = [
  { key: 'sharing', icon: Users, accent: 'diaper' },
  { key: 'ai', icon: Sparkles, accent: 'sleep' },
  { key: 'forecast', icon: TrendingUp, accent: 'menstrual' },
  { key: 'export', icon: Share, accent: 'health' },
] as const;

export function PremiumBenefits() {
  const { t } = useTranslation('premium');
  return (
    <Panel>
      {BENEFITS.map(({ key, icon, accent }) => (
        <Row key={key} gap="medium">
          <GlyphBadge icon={icon} accent={accent} size={SIZE.chip} />
          <Typography variant="detail">{t(`benefits.${key}`)}</Typography>
        </Row>
      ))}
      <Typography variant="small" tone="textMuted">
        {t('freeTier')}
      </Typography>
    </Panel>
  );
}
