import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { ActionButton } from './ActionButton';
import { GlyphBadge } from './Glyph';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyViewProps {
  icon: LucideIcon;
  accent?: Accent;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyView({ icon, accent = 'brand', title, message, action }: EmptyViewProps) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <GlyphBadge icon={icon} accent={accent} size={SIZE.mainButton} />
      <Column gap="tiny">
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography variant="detail" tone="textSoft" align="center">
            {message}
          </Typography>
        ) : null}
      </Column>
      {action && <ActionButton {...action} accent={accent} />}
    </Column>
  );
}

export function FailureView({
  title,
  message,
  onRetry,
}: {
  title: string;
  message?: string;
  onRetry(): unknown;
}) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={CircleAlert}
      accent="warning"
      title={title}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function LoadingView({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { color } = usePalette().accents.brand;
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} color={color} size="large" />
      {message ? (
        <Typography variant="detail" tone="textSoft" align="center">
          {message}
        </Typography>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACE.large } });
