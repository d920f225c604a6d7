import { StyleSheet, View } from 'react-native';
import { sizes, spacing, surfaces, typography } from '../theme';
import { Skeleton } from './Skeleton';

interface CardSkeletonProps {
  height: number;
}

/** Stands in for a card with a title, a detail line, a hazard strip and a summary. */
export function CardSkeleton({ height }: CardSkeletonProps) {
  return (
    <View style={[styles.card, { height }]}>
      <Skeleton height={typography.heading.fontSize} width="55%" />
      <Skeleton height={typography.caption.fontSize} width="40%" />
      <Skeleton height={sizes.strip} />
      <Skeleton height={typography.caption.fontSize} width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
