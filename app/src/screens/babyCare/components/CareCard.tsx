import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, GlyphBadge, Panel, Row, Touchable, Typography } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { useHasLargeText, useIsCompactWindow } from '@theme/WindowWidthContext';

export interface CareStatus {
  label: string;
  /** The large figure; absent if nothing has been logged. */
  value?: ReactNode;
  /** Up to two short lines at the end of the row. */
  details?: readonly (string | undefined)[];
  onOpen(): void;
}

interface CareCardProps extends CareStatus {
  icon: LucideIcon;
  accent: Accent;
  /** The one-tap actions. */
  children: ReactNode;
}

/** A narrower window shrinks the details, to keep the status on one row. */
const MIN_FULL_DETAILS_WIDTH = 375;

/** One of Today's cards: the last entry of a kind, above the buttons that log the next. */
export function CareCard({ icon, accent, label, value, details, onOpen, children }: CareCardProps) {
  const { t } = useTranslation(['babyCare', 'common']);
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  return (
    <Panel role="group" aria-label={label}>
      <Touchable onPress={onOpen} style={styles.status}>
        {!isCompact && <GlyphBadge icon={icon} accent={accent} />}
        <Row fill wrap justify="space-between" style={styles.text}>
          <Column gap="none">
            <Typography variant="smallLabel" tone={accent}>
              {label}
            </Typography>
            <Typography variant="figure" tone={value === undefined ? 'textMuted' : 'text'}>
              {value ?? t(isHistoryLoaded ? 'noneYet' : 'common:loading')}
            </Typography>
          </Column>
          <Typography
            variant={width >= MIN_FULL_DETAILS_WIDTH ? 'detail' : 'small'}
            tone="textSoft"
            style={hasLargeText ? styles.largeTextDetails : styles.details}>
            {compact(details ?? []).join('\n')}
          </Typography>
        </Row>
      </Touchable>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, minHeight: SIZE.target },
  text: { rowGap: 0 },
  details: { flexGrow: 1, textAlign: 'right' },
  largeTextDetails: { flexBasis: '100%' },
});
