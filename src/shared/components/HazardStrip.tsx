import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { resampleStrip, type StripSegment } from '../../domain/hazard/strip';
import { useLevelTransition } from '../hooks/useLevelTransition';
import { levelColors, radii, sizes, spacing } from '../theme';

const CELL_COUNT = 40;

interface HazardStripProps {
  strip: StripSegment[];
  /** Fills its parent's height, with the origin at the bottom. */
  isUpright?: boolean;
}

/** The route as a bar, coloured by level. Text beside it states the same for screen readers. */
export function HazardStrip({ strip, isUpright = false }: HazardStripProps) {
  const transition = useLevelTransition();
  return (
    <View aria-hidden style={isUpright ? styles.upright : styles.horizontal}>
      {resampleStrip(strip, CELL_COUNT).map(
        ({ level, startM, endM }, index) => (
          <Animated.View
            key={index}
            style={[
              styles.segment,
              transition,
              {
                flexGrow: endM - startM,
                backgroundColor: levelColors[level].strip,
              },
            ]}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', gap: spacing.xxs, height: sizes.strip },
  upright: {
    flex: 1,
    flexDirection: 'column-reverse',
    gap: spacing.xxs,
    width: sizes.strip,
  },
  segment: { flexBasis: 0, borderRadius: radii.pill },
});
