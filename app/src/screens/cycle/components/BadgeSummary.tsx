import type { LucideIcon } from 'lucide-react-native';
import { Column, GlyphBadge, Row, Typography } from '@components/ui';
import type { Accent } from '@theme/palette';
import { useHasLargeText } from '@theme/WindowWidthContext';

interface BadgeSummaryProps {
  icon: LucideIcon;
  accent?: Accent;
  title: string;
  summary: string;
  footnote?: string;
}

/** The content of a `ListRow` without its padding, for use inside a `Panel`. */
export function BadgeSummary({
  icon,
  accent = 'brand',
  title,
  summary,
  footnote,
}: BadgeSummaryProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="medium">
      {!hasLargeText && <GlyphBadge icon={icon} accent={accent} />}
      <Column gap="none" fill>
        <Typography variant="strong">{title}</Typography>
        <Typography variant="detail" tone="textSoft">
          {summary}
        </Typography>
        {footnote ? (
          <Typography variant="small" tone="textMuted">
            {footnote}
          </Typography>
        ) : null}
      </Column>
    </Row>
  );
}
