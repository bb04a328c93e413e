import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import AppText from '../common/AppText.js';

/** Renders inline tokens inside an AppText: bold, links and plain text. */
const MarkdownInline = ({ tokens }) => {
  const openUrl = useOpenUrl();

  return tokens.map((token, index) => {
    if (token.type === 'strong') {
      return (
        <AppText key={index} weight="semibold">
          {token.text}
        </AppText>
      );
    }
    if (token.type === 'link') {
      return (
        <AppText
          key={index}
          role="link"
          color="primary"
          weight="medium"
          style={styles.link}
          onPress={() => openUrl(token.href)}
        >
          {token.text}
        </AppText>
      );
    }
    return token.tokens ? <MarkdownInline key={index} tokens={token.tokens} /> : token.text;
  });
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

export default MarkdownInline;
