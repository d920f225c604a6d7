import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The touch targets for use while driving. */
  isLarge?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLarge,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <View style={styles.buttons}>
        <Button
          variant="destructive"
          label={confirmLabel}
          isLarge={isLarge}
          onPress={onConfirm}
        />
        <Button
          variant="quiet"
          label={cancelLabel ?? t('common.cancel')}
          isLarge={isLarge}
          onPress={onCancel}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
