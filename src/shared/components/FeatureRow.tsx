import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function FeatureRow({ icon, title, detail }: FeatureRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
