import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../../domain/route/itinerary';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import {
  colors,
  levelColors,
  radii,
  spacing,
  surfaces,
} from '../../../shared/theme';
import { TextField } from './TextField';

interface RouteNameDialogProps {
  title: string;
  initialName: string;
  /** Resolves with false after a failed write, which keeps the dialog open. */
  onSubmit(name: string): Promise<boolean>;
  onClose(): void;
}

export function RouteNameDialog({
  title,
  initialName,
  onSubmit,
  onClose,
}: RouteNameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [status, setStatus] = useState<
    'editing' | 'empty' | 'saving' | 'failed'
  >('editing');
  const name = text.trim();
  const isTooLong = [...name].length > MAX_ROUTE_NAME_LENGTH;
  const errorText =
    (isTooLong &&
      t('planner.name.tooLong', { limit: MAX_ROUTE_NAME_LENGTH })) ||
    (status === 'empty' && t('planner.name.empty')) ||
    (status === 'failed' && t('common.saveFailed'));

  async function submitName() {
    if (isTooLong || status === 'saving') {
      return;
    }
    if (name === '') {
      setStatus('empty');
      return;
    }
    setStatus('saving');
    if (await onSubmit(name)) {
      onClose();
    } else {
      setStatus('failed');
    }
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <View style={styles.group}>
        <SectionLabel text={t('planner.name.label')} />
        <View style={[styles.field, errorText !== false && styles.invalid]}>
          <TextField
            autoFocus
            selectTextOnFocus
            label={t('planner.name.label')}
            value={text}
            readOnly={status === 'saving'}
            returnKeyType="done"
            onChangeText={nextText => {
              setText(nextText);
              setStatus('editing');
            }}
            onSubmitEditing={submitName}
          />
        </View>
        {errorText !== false && (
          <View role="alert">
            <NoticeLine text={errorText} color={levelColors.danger.text} />
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={t('planner.actions.save')}
          isBusy={status === 'saving'}
          onPress={submitName}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  field: {
    ...surfaces.card,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderColor: colors.accent,
    borderRadius: radii.sm,
  },
  invalid: { borderColor: levelColors.danger.solid },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
