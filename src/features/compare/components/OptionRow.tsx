import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardSkeleton } from '../../../shared/components/CardSkeleton';
import { spacing } from '../../../shared/theme';
import type { ComparedRoute } from '../hooks/useComparedRoutes';
import { OptionCard } from './OptionCard';

const SKELETON_HEIGHT = 176;

interface OptionRowProps {
  options: ComparedRoute[];
  selectedOption: ComparedRoute;
  onSelect(option: ComparedRoute): void;
}

export function OptionRow({
  options,
  selectedOption,
  onSelect,
}: OptionRowProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('compare.options')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {options.map(option => (
        <OptionCard
          key={option.route.pathKey}
          option={option}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </ScrollView>
  );
}

export function OptionRowSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('compare.finding')}
      style={styles.row}
    >
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.skeleton}>
          <CardSkeleton height={SKELETON_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  skeleton: { flex: 1 },
});
