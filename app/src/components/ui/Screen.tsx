import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastState } from '@store/toastStore';
import { MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { GlyphButton } from './GlyphButton';
import { InputScrollView } from './InputScrollView';
import { Column, Row } from './Layout';
import { useToastClearance } from './ToastView';
import { Typography } from './Typography';

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** `tab` has no back button and leaves the bottom inset to the tab bar; `modal` closes downward. */
  kind?: 'pushed' | 'modal' | 'tab' | 'root';
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
}

export interface ScreenProps extends TitleBarProps {
  /** Fixed content below the title, or in its position if there is none. */
  header?: ReactNode;
  /** Fixed above the keyboard and the home bar: the main action. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

function TitleBar({ title, subtitle, kind, accessory }: TitleBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="tiny" style={styles.titleBar}>
      {(kind === 'pushed' || kind === 'modal') && (
        <GlyphButton
          icon={kind === 'modal' ? ChevronDown : ChevronLeft}
          label={t('back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <Column gap="none" fill>
        <Typography variant="title" role="heading" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="detail" tone="textSoft" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {accessory}
    </Row>
  );
}

function Footer({ bottomInset, children }: { bottomInset: number; children: ReactNode }) {
  const styles = useStyles();
  const handleLayout = useToastClearance();
  return (
    <Column
      gap="small"
      onLayout={handleLayout}
      style={[
        styles.section,
        styles.footer,
        { paddingBottom: Math.max(bottomInset, SPACE.gutter) },
      ]}>
      {children}
    </Column>
  );
}

/** The frame of every screen: safe areas, title, scrolling content and keyboard avoidance. */
export function Screen({
  kind = 'pushed',
  header,
  footer,
  scrollable = true,
  children,
  ...titleBar
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const isBehindSheet = useToastState((state) => state.sheetIds.length > 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isBehindSheet}
      // The keyboard covers the bottom inset, so only a gutter remains above it.
      keyboardVerticalOffset={Math.min(0, SPACE.gutter - bottomInset)}
      style={[styles.screen, { paddingTop: insets.top }]}>
      <Column gap="small" style={[styles.section, styles.header]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {titleBar.title !== undefined && <TitleBar {...titleBar} kind={kind} />}
          {header}
        </MaxFontScaleContext>
      </Column>
      {scrollable ? (
        <InputScrollView
          tabIndex={0}
          contentContainerStyle={[
            styles.section,
            styles.content,
            { paddingBottom: contentInset + SPACE.gutter },
          ]}>
          {children}
        </InputScrollView>
      ) : (
        <Column fill style={[styles.section, { paddingBottom: contentInset }]}>
          {children}
        </Column>
      )}
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  section: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACE.gutter,
  },
  header: { paddingVertical: SPACE.medium },
  titleBar: { minHeight: SIZE.target },
  backButton: { marginLeft: -SPACE.medium },
  content: { flexGrow: 1, gap: SPACE.medium },
  footer: { paddingTop: SPACE.small },
}));
