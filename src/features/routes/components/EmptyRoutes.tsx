import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { RouteIllustration } from '../../../shared/components/RouteIllustration';
import { colors, spacing } from '../../../shared/theme';

export function EmptyRoutes() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <RouteIllustration />
      <AppText role="heading" variant="title" style={styles.title}>
        {t('routes.empty.title')}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {t('routes.empty.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { paddingHorizontal: spacing.lg, textAlign: 'center' },
});
