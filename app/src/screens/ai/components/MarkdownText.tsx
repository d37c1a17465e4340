import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { Text, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { FONT, TEXT_STYLES } from '@theme/textStyles';

const parser = MarkdownIt({ html: false });

/** A model's output is untrusted: an image is dropped and a link is reduced to its text. */
const RULES: RenderRules = {
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children, _parents, styles) => (
    <Text key={node.key} selectable style={styles.textgroup}>
      {children}
    </Text>
  ),
};

export function MarkdownText({ text }: { text: string }) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useStyles()} mergeStyle={false}>
      {text}
    </Markdown>
  );
}

const useStyles = createThemedStyles((palette) => {
  const heading = { ...TEXT_STYLES.strong, marginTop: SPACE.tiny };
  const block = {
    backgroundColor: palette.fill,
    borderRadius: CORNER.control,
    padding: SPACE.medium,
  };
  const list = { gap: SPACE.tiny };
  const listMarker = { color: palette.textSoft, marginRight: SPACE.small };
  return {
    body: { ...TEXT_STYLES.body, color: palette.text, gap: SPACE.small },
    paragraph: {},
    link: {},
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: FONT.semiBold },
    // No italic font file is bundled, and Android would substitute the system font.
    em: { fontFamily: FONT.semiBold },
    bullet_list: list,
    ordered_list: list,
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: block,
    code_block: block,
    fence: block,
    code_inline: { backgroundColor: palette.fill },
    hr: { height: SIZE.outline, backgroundColor: palette.outline },
    table: TEXT_STYLES.detail,
    thead: TEXT_STYLES.label,
    tr: { flexDirection: 'row', borderBottomWidth: SIZE.outline, borderColor: palette.outline },
  };
});
