import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Glyph, Touchable, Typography } from '@components/ui';
import { useToastClearance } from '@components/ui/ToastView';
import { useCurrentDate } from '@hooks/useNow';
import { useUser } from '@hooks/useUser';
import { BabyLogSheet } from '@screens/babyCare/BabyLogSheet';
import { RunningTimerBar } from '@screens/timers/RunningTimerBar';
import { WellnessTimerBar } from '@screens/wellness/WellnessTimerBar';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles, usePalette } from '@theme/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { rootNavigation } from './rootNavigation';

const ICONS_BY_TAB = {
  Today: Sun,
  Calendar: CalendarDays,
  Log: Plus,
  Insights: ChartLine,
  More: Ellipsis,
} satisfies Record<string, LucideIcon>;
type TabName = keyof typeof ICONS_BY_TAB;

/** iOS has no trait for `tab`, so VoiceOver would read a tab as static text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tone: logTone, ...logColors } = getEmphasisColors(usePalette(), 'brand', 'filled');
  const tone = isSelected ? 'brand' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      repeatable
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.icon, name === 'Log' && logColors]}>
        <Glyph
          icon={ICONS_BY_TAB[name]}
          tone={name === 'Log' ? logTone : tone}
          size={SIZE.largeIcon}
        />
      </View>
      <Typography
        variant={isSelected ? 'smallLabel' : 'small'}
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(`tabs.${name}`)}
      </Typography>
    </Touchable>
  );
}

/** Running timers above the five tabs. Log has no screen: it opens the log sheet or today's day log. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { mode } = useUser();
  const today = useCurrentDate();
  const handleLayout = useToastClearance();
  const [isLogSheetOpen, setIsLogSheetOpen] = useState(false);

  function openTab(name: TabName) {
    if (name !== 'Log') {
      navigation.navigate(name);
    } else if (mode === 'baby') {
      setIsLogSheetOpen(true);
    } else {
      rootNavigation.navigate('DayLog', { date: today });
    }
  }

  return (
    <View onLayout={handleLayout}>
      <View style={styles.timers}>
        <RunningTimerBar />
        <WellnessTimerBar />
      </View>
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {(Object.keys(ICONS_BY_TAB) as TabName[]).map((name) => (
          <TabButton
            key={name}
            name={name}
            isSelected={state.routeNames[state.index] === name}
            onPress={() => openTab(name)}
          />
        ))}
      </View>
      {isLogSheetOpen && <BabyLogSheet onClose={() => setIsLogSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  timers: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACE.gutter,
  },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.small },
  icon: {
    width: SIZE.target + SPACE.tiny,
    height: SPACE.huge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: SIZE.outline,
    borderColor: palette.card,
  },
}));
