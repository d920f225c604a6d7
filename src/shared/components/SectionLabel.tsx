import { StyleSheet } from 'react-native';
import { colors } from '../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  text: string;
}

export function SectionLabel({ text }: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      color={colors.textSecondary}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
