import { StyleSheet } from 'react-native';
import { Column, Panel, Row, Typography } from '@components/ui';
import type { SummarySection } from '../summary/formatAppointmentSummary';

export function SummarySectionPanel({ heading, lines }: SummarySection) {
  return (
    <Panel title={heading}>
      <Column gap="small">
        {lines.map((line, index) =>
          typeof line === 'string' ? (
            <Typography key={index} variant="detail" tone="textSoft">
              {line}
            </Typography>
          ) : (
            <Row key={index} accessible align="flex-start">
              <Typography
                variant="label"
                tone={line.isFlagged ? 'danger' : 'text'}
                style={styles.cell}>
                {line.label}
              </Typography>
              <Typography
                variant="detail"
                tone={line.isFlagged ? 'danger' : 'text'}
                style={styles.cell}>
                {line.value}
              </Typography>
            </Row>
          ),
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
