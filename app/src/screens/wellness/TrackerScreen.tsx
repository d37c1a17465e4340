import type { Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, Screen } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import type { AppParams, RouteProps } from '@navigation/types';
import { EventHistory } from './components/EventHistory';
import { HabitOverview, VitaminOverview } from './components/HabitOverviews';
import { BloodPressureOverview, GlucoseOverview } from './components/ReadingOverviews';
import { RequirePregnancy } from './components/RequirePregnancy';
import { WeightOverview } from './components/WeightOverview';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { WELLNESS_STYLES, type TrackerType } from './presentations';

function TrackerOverview({ pregnancy, type }: { pregnancy: Pregnancy; type: TrackerType }) {
  switch (type) {
    case 'weight':
      return <WeightOverview pregnancy={pregnancy} />;
    case 'blood_pressure':
      return <BloodPressureOverview pregnancy={pregnancy} />;
    case 'glucose':
      return <GlucoseOverview pregnancy={pregnancy} />;
    case 'vitamin':
      return <VitaminOverview pregnancy={pregnancy} />;
    default:
      return <HabitOverview pregnancy={pregnancy} type={type} />;
  }
}

/** One type's chart and history. After a pregnancy, only blood pressure takes new entries. */
function Tracker({ pregnancyId, type }: AppParams['WellnessTracker']) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const events = usePregnancyEvents(pregnancyId, { types: [type] });
  const isEmpty = useDatabaseStatus((status) => status.isUserHistoryLoaded) && events.length === 0;

  function renderScreen(pregnancy: Pregnancy) {
    const canAdd = pregnancy.status === 'active' || type === 'blood_pressure';
    const footer = canAdd && (
      <ActionButton
        main
        icon={Plus}
        accent={WELLNESS_STYLES[type].accent}
        label={t(`add.${type}`)}
        onPress={() => navigation.navigate('WellnessEntry', { pregnancyId, type })}
      />
    );
    return (
      <Screen title={t(`type.${type}`)} footer={footer} scrollable={false}>
        <EventHistory events={events}>
          <TrackerOverview pregnancy={pregnancy} type={type} />
          {isEmpty && (
            <EmptyView
              {...WELLNESS_STYLES[type]}
              title={t('empty.title')}
              message={canAdd ? t(`empty.${type}`) : undefined}
            />
          )}
        </EventHistory>
      </Screen>
    );
  }

  return <RequirePregnancy pregnancyId={pregnancyId}>{renderScreen}</RequirePregnancy>;
}

export function TrackerScreen({ route }: RouteProps<'WellnessTracker'>) {
  return <Tracker {...route.params} />;
}

export function BloodPressureScreen({ route }: RouteProps<'BloodPressure'>) {
  return <Tracker {...route.params} type="blood_pressure" />;
}
