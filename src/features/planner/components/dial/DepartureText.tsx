import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { colors } from '../../../../shared/theme';

interface DepartureTextProps {
  timeText: string;
}

/** "Leave Today 8:00 AM" */
export function DepartureText({ timeText }: DepartureTextProps) {
  const { t } = useTranslation();
  return (
    <AppText color={colors.textSecondary} style={styles.text}>
      {t('planner.dial.leave')}{' '}
      <AppText variant="heading" color={colors.accent}>
        {timeText}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
