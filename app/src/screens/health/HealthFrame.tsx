import type { Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, type ScreenProps } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import type { RouteProps } from '@navigation/types';
import { HEALTH_SECTIONS, type HealthSection } from './sections';

interface HealthFrameProps extends Pick<
  ScreenProps,
  'accessory' | 'footer' | 'scrollable' | 'children'
> {
  baby: Baby;
  section: HealthSection;
}

/** The Health screen's title and section control. Each section renders it around its own content. */
export function HealthFrame({ baby, section, ...screenProps }: HealthFrameProps) {
  const { t } = useTranslation('health');
  const navigation = useNavigation<RouteProps<'Health'>['navigation']>();
  const hasSeveralBabies = useBabies().length > 1;
  return (
    <Screen
      {...screenProps}
      title={t('title')}
      subtitle={hasSeveralBabies ? baby.name : undefined}
      header={
        <SegmentedControl
          label={t('sections')}
          options={HEALTH_SECTIONS.map((value) => ({ value, label: t(`section.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    />
  );
}
