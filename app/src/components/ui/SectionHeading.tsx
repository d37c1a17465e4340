import { StyleSheet } from 'react-native';
import { SPACE } from '@theme/metrics';
import { Row } from './Layout';
import { Typography } from './Typography';

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row justify="space-between" align="baseline" wrap style={styles.row}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      {detail ? (
        <Typography variant="detail" tone="textSoft">
          {detail}
        </Typography>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACE.tiny, rowGap: 0 } });
