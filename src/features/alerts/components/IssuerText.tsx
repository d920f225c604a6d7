import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../domain/alert/types';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/theme';

interface IssuerTextProps {
  alert: Alert;
}

/** The issuer's headline and text, whole and unaltered, with its credit. */
export function IssuerText({ alert }: IssuerTextProps) {
  return (
    <View style={styles.texts}>
      {alert.headline !== '' && (
        <AppText variant="bodyStrong">{alert.headline}</AppText>
      )}
      {alert.text !== '' && <AppText>{alert.text}</AppText>}
      <AppText variant="footnote" color={colors.textSecondary}>
        {alert.credit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.sm } });
