import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { IconTile } from '../../../../shared/components/IconTile';
import { Touchable } from '../../../../shared/components/Touchable';
import type { IconName } from '../../../../shared/icons';
import { colors, sizes, spacing } from '../../../../shared/theme';

interface SuggestionRowProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

export function SuggestionRow({
  label,
  icon,
  title,
  detail,
  onPress,
}: SuggestionRowProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText
            aria-live="polite"
            variant="caption"
            color={colors.textSecondary}
          >
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.hairline,
  },
  texts: { flex: 1 },
});
