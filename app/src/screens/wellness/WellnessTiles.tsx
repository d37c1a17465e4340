import { WELLNESS_TIMER_TYPES, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Row } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { TrackerTile } from './components/TrackerTile';
import { useWellnessPreferences } from './hooks/useWellnessPreferences';
import { WELLNESS_STYLES } from './presentations';
import { TIMER_ROUTES } from './timerRoutes';

/** The tiles above the timers' buttons. */
const LEADING_TILE_COUNT = 4;

/** `children` follow the timers' buttons. */
export function WellnessTiles({
  pregnancy,
  children,
}: {
  pregnancy: Pregnancy;
  children: ReactNode;
}) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const { visibleTrackers } = useWellnessPreferences();
  const renderTiles = (types: typeof visibleTrackers) => (
    <Row gap="medium" align="stretch" wrap>
      {types.map((type) => (
        <TrackerTile key={type} pregnancy={pregnancy} type={type} />
      ))}
    </Row>
  );
  const params = { pregnancyId: pregnancy.id };
  return (
    <>
      {renderTiles(visibleTrackers.slice(0, LEADING_TILE_COUNT))}
      <Row gap="medium" align="stretch">
        {WELLNESS_TIMER_TYPES.map((type) => (
          <ActionButton
            key={type}
            {...WELLNESS_STYLES[type]}
            fill
            label={t(`timer.title.${type}`)}
            style={styles.timerButton}
            onPress={() => navigation.navigate(TIMER_ROUTES[type], params)}
          />
        ))}
      </Row>
      {children}
      {renderTiles(visibleTrackers.slice(LEADING_TILE_COUNT))}
    </>
  );
}

const styles = StyleSheet.create({
  timerButton: { minHeight: SIZE.mainButton, paddingHorizontal: SPACE.tiny },
});
