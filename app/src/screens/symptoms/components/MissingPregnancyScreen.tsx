import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';

export function MissingPregnancyScreen() {
  const { t } = useTranslation('symptoms');
  return (
    <Screen title={t('insights.title')}>
      <EmptyView
        icon={ChartLine}
        title={t('insights.missing.title')}
        message={t('insights.missing.message')}
      />
    </Screen>
  );
}
