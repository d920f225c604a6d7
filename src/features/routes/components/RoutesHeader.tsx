import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { RoundButton } from '../../../shared/components/RoundButton';
import { spacing } from '../../../shared/theme';

export function RoutesHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {t('routes.title')}
      </AppText>
      <RoundButton
        label={t('routes.openRadar')}
        icon="radar"
        onPress={() => navigation.navigate('Radar')}
      />
      <RoundButton
        label={t('routes.openStandby')}
        icon="clock-outline"
        onPress={() => navigation.navigate('Standby')}
      />
      <RoundButton
        label={t('routes.openSettings')}
        icon="cog-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
