import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK } from '@assets/brandMark';
import { usePalette } from '@theme/PaletteContext';

const CRESCENT_OPACITY = 0.55;

export function BrandMark({ size }: { size: number }) {
  const { accents } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Path
        d={BRAND_MARK.crescentPath}
        fillRule="evenodd"
        fill={accents.luteal.color}
        fillOpacity={CRESCENT_OPACITY}
      />
      <Path d={BRAND_MARK.wrenPath} fillRule="evenodd" fill={accents.brand.color} />
    </Svg>
  );
}
