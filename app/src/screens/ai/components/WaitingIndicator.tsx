import { ActivityIndicator } from 'react-native';
import { Row, Typography } from '@components/ui';
import { usePalette } from '@theme/PaletteContext';

export function WaitingIndicator({ message }: { message: string }) {
  const { color } = usePalette().accents.brand;
  return (
    <Row gap="medium" wrap={false}>
      <ActivityIndicator aria-hidden color={color} />
      <Typography tone="textSoft" aria-live="polite">
        {message}
      </Typography>
    </Row>
  );
}
