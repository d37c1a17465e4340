import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

interface NoticeProps {
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  message?: string;
  accent?: Accent;
  icon?: LucideIcon;
  action?: { label: string; onPress(): unknown };
}

/** Below this text width the action wraps onto its own line. */
const MIN_TEXT_WIDTH = 210;

/** A tinted banner. `danger` and `warning` ones are announced as alerts. */
export function Notice({ title, message, accent = 'brand', icon, action }: NoticeProps) {
  const backgroundColor = usePalette().accents[accent].tint;
  const hasLargeText = useHasLargeText();
  const isAlert = accent === 'danger' || accent === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.content, hasLargeText && styles.largeTextContent]}>
        <Glyph icon={icon ?? (isAlert ? TriangleAlert : Info)} tone={accent} />
        <Typography variant="detail" tone={accent} role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Typography variant="label" tone={accent}>
              {title}{' '}
            </Typography>
          ) : null}
          {message}
        </Typography>
      </View>
      {action && <ActionButton {...action} accent={accent} emphasis="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.tiny,
    borderRadius: CORNER.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TEXT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    minHeight: SIZE.target,
    padding: SPACE.medium,
  },
  largeTextContent: { flexBasis: '100%' },
});
