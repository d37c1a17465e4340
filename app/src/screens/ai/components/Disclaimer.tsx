import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@components/ui';
import { SPACE } from '@theme/metrics';
import { useIsCompactWindow } from '@theme/WindowWidthContext';

/** Renders in one `position` only: a compact window has no room for it in the fixed header. */
export function Disclaimer({ position }: { position: 'header' | 'content' }) {
  const { t } = useTranslation('ai', { keyPrefix: 'disclaimer' });
  const visiblePosition = useIsCompactWindow() ? 'content' : 'header';
  return position === visiblePosition ? (
    <View style={position === 'content' && styles.content}>
      <Notice accent="sleep" title={t('title')} message={t('message')} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ content: { marginBottom: SPACE.medium } });
