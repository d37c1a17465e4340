import { addDays, type Baby, type CalendarDate } from '@moonwren/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph, GlyphButton, Row, Touchable, Typography } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useCurrentDate } from '@hooks/useNow';
import { formatRelativeDay } from '@i18n/formatTime';
import { SIZE, SPACE } from '@theme/metrics';
import { BabySwitcherButton } from '@screens/babies/BabySwitcherButton';
import { DayPickerSheet } from './DayPickerSheet';

export interface DayNavigatorProps {
  baby: Baby;
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DayNavigator({ baby, date, onChange }: DayNavigatorProps) {
  const { t } = useTranslation('timeline');
  const today = useCurrentDate();
  const hasSeveralBabies = useBabies().length > 1;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = formatRelativeDay(date, today);
  return (
    <Row gap="medium" wrap={false}>
      <Row gap="none" justify="space-between" fill wrap={false} style={styles.navigator}>
        <GlyphButton
          icon={ChevronLeft}
          label={t('previousDay')}
          repeatable
          onPress={() => onChange(addDays(date, -1))}
        />
        <Touchable
          aria-label={t('chooseDayFrom', { day })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}>
          <Typography
            variant={hasSeveralBabies ? 'heading' : 'title'}
            align="center"
            aria-live="polite">
            {day}
          </Typography>
          <Glyph icon={ChevronDown} />
        </Touchable>
        <GlyphButton
          icon={ChevronRight}
          label={t('nextDay')}
          repeatable
          disabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      <BabySwitcherButton baby={baby} />
      {isPickerOpen && (
        <DayPickerSheet
          babyId={baby.id}
          selectedDate={date}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  navigator: { marginHorizontal: -SPACE.medium },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiny,
    minHeight: SIZE.target,
  },
});
