import { Column, Row, Tag, Typography } from '@components/ui';
import type { Accent } from '@theme/palette';

interface LatestValueProps {
  value: string;
  detail: string;
  tag: string | undefined;
  tagAccent: Accent;
}

export function LatestValue({ value, detail, tag, tagAccent }: LatestValueProps) {
  return (
    <Column gap="tiny">
      <Row justify="space-between" gap="tiny" wrap>
        <Typography variant="hero">{value}</Typography>
        {tag ? <Tag label={tag} accent={tagAccent} /> : null}
      </Row>
      <Typography variant="detail" tone="textSoft">
        {detail}
      </Typography>
    </Column>
  );
}
