import type { Instant } from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { Stopwatch } from './Stopwatch';
import { ActionButton, Glyph, Row, Touchable, Typography } from './ui';

interface TimerBarRowProps {
  icon: LucideIcon;
  accent: Accent;
  label: string;
  getDurationMs(now: Instant): number;
  onOpen(): void;
  action: { label: string; onPress(): unknown; 'aria-label'?: string; startsLocked?: boolean };
}

/** One running timer in the bar above the tabs. */
export function TimerBarRow({
  icon,
  accent,
  label,
  getDurationMs,
  onOpen,
  action,
}: TimerBarRowProps) {
  const backgroundColor = usePalette().accents[accent].tint;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row wrap={false} style={[styles.row, { backgroundColor }]}>
        <Touchable onPress={onOpen} style={styles.summary}>
          <Glyph icon={icon} tone={accent} />
          <Typography variant="strong" tone={accent} numberOfLines={1}>
            {label}
          </Typography>
          <Stopwatch variant="strong" tone={accent} getDurationMs={getDurationMs} />
        </Touchable>
        <ActionButton {...action} accent={accent} emphasis="filled" />
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: SPACE.tiny, padding: SPACE.tiny, borderRadius: CORNER.card },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: SIZE.target,
    paddingLeft: SPACE.medium,
  },
});
