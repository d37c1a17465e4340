import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Glyph, Row, Touchable, Typography } from '@components/ui';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { WELLNESS_STYLES, type TrackerType } from '../presentations';

interface TileProps {
  type: TrackerType;
  /** Default: the name of `type`. */
  label?: string;
  value: string;
  /** Describes a press that saves at once instead of opening a screen. */
  action?: { icon: LucideIcon; label: string };
  repeatable?: boolean;
  onPress(): unknown;
}

export function Tile({ type, label, value, action, ...pressProps }: TileProps) {
  const { t } = useTranslation('wellness');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { icon, accent } = WELLNESS_STYLES[type];
  const title = label ?? t(`type.${type}`);
  return (
    <Touchable
      {...pressProps}
      aria-label={[title, value, action?.label].filter(Boolean).join(', ')}
      style={[styles.tile, hasLargeText && styles.fullWidth]}>
      <Row gap="tiny" wrap={false}>
        <Glyph icon={icon} tone={accent} size={SIZE.smallIcon} />
        <Typography variant="smallLabel" tone={accent} style={styles.label}>
          {title}
        </Typography>
        {action && <Glyph icon={action.icon} tone={accent} />}
      </Row>
      <Typography variant="figure">{value}</Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: SPACE.tiny,
    paddingVertical: SPACE.medium,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.small,
    borderRadius: CORNER.card,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  fullWidth: { flexBasis: '100%' },
  label: { flexGrow: 1 },
}));
