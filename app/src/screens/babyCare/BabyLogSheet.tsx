import type { Baby } from '@moonwren/core';
import { chunk } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Beaker from 'lucide-react-native/icons/beaker';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Glyph, Row, Sheet, Touchable, Typography } from '@components/ui';
import { useSelectedBaby } from '@hooks/useBabies';
import { rootNavigation } from '@navigation/rootNavigation';
import { EVENT_CATEGORIES, type EventCategory } from '@screens/entries/types';
import { useRunningTimer } from '@screens/timers/hooks/useRunningTimer';
import { CORNER, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { useLastEvent } from './hooks/useLastEvent';

const ICON_SIZE = 32;

function CategoryGrid({ baby: { id: babyId }, onClose }: { baby: Baby; onClose(): void }) {
  const { t } = useTranslation('entries');
  const { accents } = usePalette();
  const { navigate } = rootNavigation;
  const columnCount = useHasLargeText() ? 2 : 3;
  const runningFeed = useRunningTimer(babyId, 'feed_breast');
  const lastFeed = useLastEvent(babyId, ['feed_breast', 'feed_bottle']);
  const method = (runningFeed ?? lastFeed)?.type === 'feed_bottle' ? 'bottle' : 'breast';

  const buttons: Record<EventCategory, { icon: LucideIcon; openScreen(): void }> = {
    feed: { icon: Milk, openScreen: () => navigate('Feed', { babyId, method }) },
    sleep: { icon: Moon, openScreen: () => navigate('Sleep', { babyId }) },
    diaper: { icon: Droplets, openScreen: () => navigate('Entry', { babyId, type: 'diaper' }) },
    growth: { icon: Scale, openScreen: () => navigate('Entry', { babyId, type: 'growth' }) },
    pump: { icon: Beaker, openScreen: () => navigate('Pumping') },
    health: { icon: HeartPulse, openScreen: () => navigate('Health') },
  };

  return chunk(EVENT_CATEGORIES, columnCount).map((categories) => (
    <Row key={categories.join()} gap="medium" align="stretch">
      {categories.map((category) => (
        <Touchable
          key={category}
          onPress={() => {
            onClose();
            buttons[category].openScreen();
          }}
          style={[styles.button, { backgroundColor: accents[category].tint }]}>
          <Glyph icon={buttons[category].icon} tone={category} size={ICON_SIZE} />
          <Typography variant="strong" tone={category}>
            {t(`category.${category}`)}
          </Typography>
        </Touchable>
      ))}
    </Row>
  ));
}

export function BabyLogSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['babyCare', 'babies']);
  const { baby } = useSelectedBaby();
  if (baby !== undefined) {
    return (
      <Sheet title={t('logFor', { name: baby.name })} onClose={onClose}>
        <CategoryGrid baby={baby} onClose={onClose} />
      </Sheet>
    );
  }
  function addBaby() {
    onClose();
    rootNavigation.navigate('BabySetup');
  }
  return (
    <Sheet
      title={t('babies:empty.title')}
      onClose={onClose}
      footer={<ActionButton main label={t('babies:add')} onPress={addBaby} />}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.large,
    paddingHorizontal: SPACE.tiny,
    borderRadius: CORNER.card,
  },
});
