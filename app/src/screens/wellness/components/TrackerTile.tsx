import {
  calculateWeightGain,
  sumHabitByDate,
  toLocalInstant,
  type HabitType,
  type Pregnancy,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '@hooks/useNow';
import { formatEventValue, formatGain, formatGlucose, formatHabitTotal } from '../formatWellness';
import { createEventFields, useEventActions } from '../hooks/useEventActions';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';
import type { TrackerType } from '../presentations';
import { Tile } from './Tile';

interface TrackerTileProps<Type = TrackerType> {
  pregnancy: Pregnancy;
  type: Type;
}

/** Today's total. A press logs the habit or, once it is logged, opens its history; water always logs. */
function HabitTile({ pregnancy: { id: pregnancyId }, type }: TrackerTileProps<HabitType>) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { saveEvent, saveWithUndo } = useEventActions();
  const events = usePregnancyEvents(pregnancyId, { types: [type], from: toLocalInstant(today) });
  const total = sumHabitByDate(events).get(today) ?? 0;
  const tileProps = { type, value: formatHabitTotal(type, total) };
  const openHistory = () => navigation.navigate('WellnessTracker', { pregnancyId, type });

  if (type === 'water') {
    const addGlass = () =>
      saveEvent(
        { ...createEventFields(pregnancyId), type, glassCount: 1 },
        { message: t('tile.glassAdded'), actions: [{ label: t('history'), onPress: openHistory }] },
      );
    return (
      <Tile
        {...tileProps}
        action={{ icon: CirclePlus, label: t('tile.addGlass') }}
        repeatable
        onPress={addGlass}
      />
    );
  }
  if (total > 0) {
    return <Tile {...tileProps} onPress={openHistory} />;
  }
  return type === 'vitamin' ? (
    <Tile
      {...tileProps}
      action={{ icon: Circle, label: t('tile.markTaken') }}
      onPress={() => saveWithUndo({ ...createEventFields(pregnancyId), type })}
    />
  ) : (
    <Tile
      type={type}
      value={t('tile.add')}
      onPress={() => navigation.navigate('WellnessEntry', { pregnancyId, type })}
    />
  );
}

/** The latest reading. A press opens the chart. */
function ReadingTile({ pregnancy, type }: TrackerTileProps<Exclude<TrackerType, HabitType>>) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const preferences = useWellnessPreferences();
  const { id: pregnancyId, prePregnancyWeightKg } = pregnancy;
  const [reading] = usePregnancyEvents(pregnancyId, { types: [type] });
  const tileProps = {
    type,
    onPress: () => navigation.navigate('WellnessTracker', { pregnancyId, type }),
  };

  if (reading?.type === 'weight' && prePregnancyWeightKg !== undefined) {
    const gain = calculateWeightGain(reading.weightKg, prePregnancyWeightKg, preferences.units);
    return (
      <Tile
        {...tileProps}
        label={t('tile.weightGain')}
        value={formatGain(gain, preferences.units)}
      />
    );
  }
  if (reading?.type === 'glucose') {
    return (
      <Tile {...tileProps} value={formatGlucose(reading.glucoseMmolL, preferences.glucoseUnit)} />
    );
  }
  return (
    <Tile {...tileProps} value={reading ? formatEventValue(reading, preferences) : t('tile.add')} />
  );
}

export function TrackerTile({ pregnancy, type }: TrackerTileProps) {
  return type === 'weight' || type === 'blood_pressure' || type === 'glucose' ? (
    <ReadingTile pregnancy={pregnancy} type={type} />
  ) : (
    <HabitTile pregnancy={pregnancy} type={type} />
  );
}
