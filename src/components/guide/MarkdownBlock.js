import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import { ILLUSTRATIONS } from './illustrations.js';
import MarkdownInline from './MarkdownInline.js';
import MarkdownTable from './MarkdownTable.js';

/** Renders one block token. A paragraph that holds an image is an illustration. */
const MarkdownBlock = ({ token }) => {
  if (token.type === 'heading') {
    return (
      <AppText isHeading variant="countdown" maxScale={1.8} style={styles.heading}>
        {token.text}
      </AppText>
    );
  }
  if (token.type === 'table') return <MarkdownTable header={token.header} rows={token.rows} />;
  if (token.type === 'blockquote') return <Notice icon={Info} message={token.text} />;
  if (token.type === 'list') {
    return (
      <View style={styles.list}>
        {token.items.map((item) => (
          <View key={item.text} style={styles.listItem}>
            <AppText aria-hidden color="primary" weight="bold">
              •
            </AppText>
            <AppText style={styles.listText}>
              <MarkdownInline tokens={item.tokens} />
            </AppText>
          </View>
        ))}
      </View>
    );
  }

  const image = token.tokens.find(({ type }) => type === 'image');
  if (image) {
    return (
      <View accessible role="img" aria-label={image.text}>
        <View aria-hidden style={styles.illustration}>
          {ILLUSTRATIONS[image.href]}
        </View>
      </View>
    );
  }
  return (
    <AppText style={styles.paragraph}>
      <MarkdownInline tokens={token.tokens} />
    </AppText>
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  paragraph: { paddingHorizontal: SPACING.xs },
  illustration: { pointerEvents: 'none' },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listText: { flex: 1 },
});

export default MarkdownBlock;
