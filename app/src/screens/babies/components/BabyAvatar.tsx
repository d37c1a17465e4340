import { View } from 'react-native';
import { Typography } from '@components/ui';
import { CORNER, SIZE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';

/** The initial of `name` on a tinted circle. */
export function BabyAvatar({ name }: { name: string }) {
  const [initial = ''] = name;
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Typography variant="strong" tone="brand" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  avatar: {
    width: SIZE.badge,
    height: SIZE.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.accents.brand.tint,
  },
}));
