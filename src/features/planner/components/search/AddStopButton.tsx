import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, iconSizes, sizes, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { useIsCompact } from '../../hooks/useIsCompact';
import { IconButton } from '../IconButton';

export function AddStopButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const buttonProps = {
    label: t('stops.add'),
    disabled: useAppStore('planner', plan => !plan.origin || !plan.destination),
    onPress: () => navigation.navigate('Stops'),
  };
  return isCompact ? (
    <IconButton icon="map-marker-plus" color={colors.accent} {...buttonProps} />
  ) : (
    <Touchable style={styles.button} {...buttonProps}>
      <Icon name="plus" size={iconSizes.sm} />
      <AppText variant="captionStrong" color={colors.accent}>
        {buttonProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
