import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BrandMark } from '@components/BrandMark';
import { FeatureRow } from '@components/FeatureRow';
import { Column, Panel, Typography } from '@components/ui';

const BENEFITS = [
  { key: 'sharing', icon: Users, accent: 'diaper' },
  { key: 'ai', icon: Sparkles, accent: 'sleep' },
  { key: 'forecast', icon: TrendingUp, accent: 'menstrual' },
  { key: 'export', icon: Share, accent: 'health' },
] as const;

const MARK_SIZE = 88;
/** In a shorter window the mark would push the plans out of view. */
const MARK_MIN_WINDOW_HEIGHT = 800;

export function PremiumBenefits() {
  const { t } = useTranslation('premium');
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MARK_MIN_WINDOW_HEIGHT && (
        <Column align="center" gap="small">
          <BrandMark size={MARK_SIZE} />
          <Typography variant="heading" align="center">
            {t('tagline')}
          </Typography>
        </Column>
      )}
      <Panel>
        {BENEFITS.map(({ key, icon, accent }) => (
          <FeatureRow key={key} icon={icon} accent={accent} label={t(`benefits.${key}`)} />
        ))}
        <Typography variant="small" tone="textMuted">
          {t('freeTier')}
        </Typography>
      </Panel>
    </>
  );
}
