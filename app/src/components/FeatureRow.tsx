import type { LucideIcon } from 'lucide-react-native';
import { SIZE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { GlyphBadge, Row, Typography } from './ui';

/** One item of a list of the app's features. */
export function FeatureRow({
  icon,
  accent,
  label,
}: {
  icon: LucideIcon;
  accent: Accent;
  label: string;
}) {
  return (
    <Row gap="medium" wrap={false}>
      <GlyphBadge icon={icon} accent={accent} size={SIZE.chip} />
      <Typography variant="detail">{label}</Typography>
    </Row>
  );
}
