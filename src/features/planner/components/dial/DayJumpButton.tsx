import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, sizes, spacing } from '../../../../shared/theme';

const ICONS = {
  previous: 'chevron-double-left',
  next: 'chevron-double-right',
} as const;

interface DayJumpButtonProps {
  direction: keyof typeof ICONS;
  disabled: boolean;
  onPress(): void;
}

export function DayJumpButton({
  direction,
  ...touchableProps
}: DayJumpButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t(`planner.dial.${direction}Day`)}
      style={styles.button}
      {...touchableProps}
    >
      <Icon name={ICONS[direction]} />
      <AppText variant="label" color={colors.accent}>
        {t('planner.dial.day')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
