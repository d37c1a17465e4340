import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Typography } from '@components/ui';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';

export const DUE_DATE_ACCENT = 'pump';

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="tiny">
      {children}
      <Typography variant="small" tone="textSoft">
        {label}
      </Typography>
    </Row>
  );
}

/** `week` is the example for the caption of a week's first day. */
export function CalendarLegend({ week }: { week: number }) {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'calendar' });
  const palette = usePalette();
  const { color, tint } = palette.accents.brand;
  const { backgroundColor, borderColor } = getEmphasisColors(palette, DUE_DATE_ACCENT, 'filled');
  return (
    <Row gap="medium" justify="center" wrap>
      <LegendItem label={t('logged')}>
        <View style={[styles.swatch, { backgroundColor: tint, borderColor: tint }]}>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      </LegendItem>
      <LegendItem label={t('newWeek')}>
        <Typography variant="smallLabel" tone="textMuted">
          {t('weekCaption', { week })}
        </Typography>
      </LegendItem>
      <LegendItem label={t('dueDate')}>
        <View style={[styles.swatch, { backgroundColor, borderColor }]} />
      </LegendItem>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'flex-end',
    width: SIZE.smallIcon,
    height: SIZE.smallIcon,
    padding: SIZE.outline,
    borderRadius: SPACE.tiny,
    borderWidth: SIZE.outline,
  },
  dot: { width: SPACE.tiny, height: SPACE.tiny, borderRadius: CORNER.round },
});
