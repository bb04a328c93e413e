import { StyleSheet } from 'react-native';
import Button from '../components/common/Button.js';
import Screen from '../components/common/Screen.js';
import Markdown from '../components/guide/Markdown.js';
import { SPACING } from '../config/theme.js';
import { TUTORIAL_PAGES } from '../data/guide/tutorials.js';

const TutorialScreen = ({ navigation, route }) => {
  const pageIndex = TUTORIAL_PAGES.findIndex(({ id }) => id === route.params.pageId);
  const { title, markdown } = TUTORIAL_PAGES[pageIndex];
  const nextPage = TUTORIAL_PAGES[pageIndex + 1];

  return (
    <Screen title={title}>
      <Markdown source={markdown} />
      {nextPage && (
        <Button
          variant="secondary"
          label={`Next: ${nextPage.title}`}
          onPress={() => navigation.replace('Tutorial', { pageId: nextPage.id })}
          style={styles.next}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  next: { marginTop: SPACING.md },
});

export default TutorialScreen;
