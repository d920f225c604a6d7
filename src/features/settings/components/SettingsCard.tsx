import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, surfaces } from '../../../shared/theme';

interface SettingsCardProps {
  /** Rows. A divider is drawn between them. */
  children: ReactNode;
}

export function SettingsCard({ children }: SettingsCardProps) {
  return (
    <View style={surfaces.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: sizes.hairline,
    marginLeft: spacing.lg,
    backgroundColor: colors.border,
  },
});
