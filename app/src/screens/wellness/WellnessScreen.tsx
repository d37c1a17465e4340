import { WELLNESS_TIMER_TYPES } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow, Screen, SectionHeading, ToggleRow } from '@components/ui';
import { useRecord } from '@hooks/useRecords';
import type { RouteProps } from '@navigation/types';
import { VitaminReminderPanel } from './components/PreferenceControls';
import { useWellnessPreferences } from './hooks/useWellnessPreferences';
import { WELLNESS_STYLES } from './presentations';
import { TIMER_ROUTES } from './timerRoutes';

export function WellnessScreen({ navigation, route }: RouteProps<'Wellness'>) {
  const { t } = useTranslation('wellness');
  const { pregnancyId } = route.params;
  const pregnancy = useRecord('pregnancies', pregnancyId);
  const { visibleTrackers, updatePreferences } = useWellnessPreferences();
  return (
    <Screen title={t('title')}>
      <ListPanel>
        {visibleTrackers.map((type) => (
          <ListRow
            key={type}
            {...WELLNESS_STYLES[type]}
            title={t(`type.${type}`)}
            onPress={() => navigation.navigate('WellnessTracker', { pregnancyId, type })}
          />
        ))}
        {WELLNESS_TIMER_TYPES.map((type) => (
          <ListRow
            key={type}
            {...WELLNESS_STYLES[type]}
            title={t(`timer.historyTitle.${type}`)}
            onPress={() => navigation.navigate(TIMER_ROUTES[type], { pregnancyId })}
          />
        ))}
      </ListPanel>
      <SectionHeading title={t('settings.title')} />
      <ListPanel>
        <ToggleRow
          label={t('settings.showWeight')}
          summary={t('settings.showWeightSummary')}
          value={visibleTrackers.includes('weight')}
          onChange={(isVisible) => updatePreferences({ isWeightHidden: !isVisible })}
        />
        <ToggleRow
          label={t('settings.trackGlucose')}
          summary={t('settings.trackGlucoseSummary')}
          value={visibleTrackers.includes('glucose')}
          onChange={(isGlucoseTracked) => updatePreferences({ isGlucoseTracked })}
        />
      </ListPanel>
      {pregnancy?.status === 'active' && <VitaminReminderPanel />}
    </Screen>
  );
}
