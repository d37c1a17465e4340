import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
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
  const content = (
    <>
      {icon && <GlyphBadge icon={icon} accent={accent} />}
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
        <Typography variant="detail" tone="textSoft" align="right" style={styles.value}>
          {value}
        </Typography>
      ) : null}
      {onPress && !value && !action && <Glyph icon={ChevronRight} tone="textMuted" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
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
  value: { maxWidth: '40%' },
});
