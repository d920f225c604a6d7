import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LeaveGuardProps {
  /** Closes the topmost layer of the screen. Null when none is open. */
  onCloseLayer: (() => void) | null;
  /** The name of a saved route whose changes leaving would lose. */
  changedRouteName?: string;
}

/** Going back closes an open layer first, and asks before it discards changes. */
export function LeaveGuard({
  onCloseLayer,
  changedRouteName,
}: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const hasChanges = changedRouteName !== undefined;

  usePreventRemove(onCloseLayer !== null || hasChanges, ({ data }) => {
    if (onCloseLayer && BACK_ACTION_TYPES.includes(data.action.type)) {
      onCloseLayer();
    } else if (hasChanges) {
      setPendingAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  return (
    pendingAction && (
      <ConfirmDialog
        title={t('planner.discard.title')}
        message={t('planner.discard.message', { name: changedRouteName })}
        confirmLabel={t('planner.discard.confirm')}
        cancelLabel={t('planner.discard.cancel')}
        onConfirm={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
