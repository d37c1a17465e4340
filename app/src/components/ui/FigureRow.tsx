import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/palette';
import { Row } from './Layout';
import { Typography } from './Typography';

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

/** Large values side by side, each above its label. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <Row gap="medium" align="flex-start" wrap>
      {figures.map(({ value, label, tone = 'textSoft' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.figure}>
          <Typography variant="figure">{value}</Typography>
          <Typography variant="smallLabel" tone={tone}>
            {label}
          </Typography>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
