import { launchImageLibrary } from 'react-native-image-picker';

const MAX_SIDE_PIXELS = 2560;

export async function pickPhoto(): Promise<string | undefined> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
    // The server reads no HEIC: Android re-encodes at a quality below 1, iOS in 'compatible' mode.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(`Photo picker failed with code ${errorCode}: ${errorMessage}`);
  return assets?.[0]?.uri;
}
