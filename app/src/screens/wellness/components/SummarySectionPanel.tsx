import { StyleSheet } from 'react-native';
import { Column, Panel, Row, Typography } from '@components/ui';
import { SPACE } from '@theme/metrics';
import { useHasLargeText } from '@theme/WindowWidthContext';
import type { SummarySection } from '../summary/formatAppointmentSummary';

export function SummarySectionPanel({ heading, lines }: SummarySection) {
  const hasLargeText = useHasLargeText();
  return (
    <Panel title={heading}>
      <Column gap="small">
        {lines.map((line, index) =>
          typeof line === 'string' ? (
            <Typography key={index} variant="detail" tone="textSoft">
              {line}
            </Typography>
          ) : (
            <Row key={index} accessible gap="none" align="flex-start" style={styles.line}>
              <Typography
                variant="label"
                tone={line.isFlagged ? 'danger' : 'text'}
                style={hasLargeText ? styles.fullWidth : styles.label}>
                {line.label}
              </Typography>
              <Typography
                variant="detail"
                tone={line.isFlagged ? 'danger' : 'text'}
                style={hasLargeText ? styles.fullWidth : styles.value}>
                {line.value}
              </Typography>
            </Row>
          ),
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.small },
  label: { flex: 2 },
  value: { flex: 3 },
  fullWidth: { width: '100%' },
});
