import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { Glyph, GlyphBadge } from './Glyph';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  summary?: string;
  /** Short text at the end of the row, such as a time. */
  value?: string;
  icon?: LucideIcon;
  accent?: Accent;
  onPress?(): unknown;
  /** A control of its own at the end of the row, outside the pressable area. */
  action?: ReactNode;
  /** Further lines under the summary. */
  children?: ReactNode;
}

export function ListRow({
  title,
  summary,
  value,
  icon,
  accent = 'brand',
  onPress,
  action,
  children,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText && styles.largeTextContent];
  const content = (
    <>
      {icon && !hasLargeText && <GlyphBadge icon={icon} accent={accent} />}
      <Column gap="none" fill>
        <Typography variant="strong">{title}</Typography>
        {summary ? (
          <Typography variant="detail" tone="textSoft">
            {summary}
          </Typography>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Typography variant="detail" tone="textSoft" style={!hasLargeText && styles.value}>
          {value}
        </Typography>
      ) : null}
      {onPress && !value && !action && <Glyph icon={ChevronRight} tone="textMuted" />}
    </>
  );
  return (
    <Row style={hasLargeText && Boolean(action) && styles.largeTextActionRow}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    minHeight: SIZE.mainButton,
    paddingVertical: SPACE.medium,
  },
  largeTextActionRow: { rowGap: 0, paddingBottom: SPACE.medium },
  largeTextContent: { flexWrap: 'wrap', rowGap: 0, minWidth: '65%' },
  value: { maxWidth: '40%', textAlign: 'right' },
});
