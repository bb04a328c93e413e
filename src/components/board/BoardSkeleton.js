import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import Card from '../common/Card.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';
import RowSkeleton from './RowSkeleton.js';

const CARD_COUNT = 3;

const BoardSkeleton = ({ label = 'Loading departures' }) => (
  <Skeleton label={label} style={styles.cards}>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} isList>
        <View style={styles.heading}>
          <SkeletonBlock width="50%" height={16} />
          <SkeletonBlock width="28%" height={11} />
        </View>
        <RowSkeleton />
        <RowSkeleton />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  heading: { gap: SPACING.sm, padding: SPACING.md },
});

export default BoardSkeleton;
