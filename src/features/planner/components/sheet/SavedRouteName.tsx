import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { joinDetails } from '../../../../shared/format/createFormatter';
import { colors, iconSizes, sizes, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { RouteNameDialog } from '../RouteNameDialog';

/** The name of a saved route, which opens the rename dialog. Nothing for an unsaved plan. */
export const SavedRouteName = memo(() => {
  const { t } = useTranslation();
  const { savedRoute, hasUnsavedChanges } = useSavedRoute();
  const renameRoute = useAppStore('routes', state => state.renameRoute);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!savedRoute) {
    return null;
  }
  const { id, name } = savedRoute;
  const changesText = hasUnsavedChanges && t('planner.name.unsavedChanges');
  return (
    <>
      <Touchable
        label={joinDetails(t('planner.name.rename', { name }), changesText)}
        onPress={() => setIsRenaming(true)}
        style={styles.row}
      >
        <AppText
          variant="captionStrong"
          color={colors.accent}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="pencil" size={iconSizes.sm} />
        {changesText && (
          <AppText variant="caption" color={colors.textSecondary}>
            {changesText}
          </AppText>
        )}
      </Touchable>
      {isRenaming && (
        <RouteNameDialog
          title={t('planner.name.renameTitle')}
          initialName={name}
          onSubmit={newName => renameRoute(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The touch target extends over the duration below the name.
  row: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xl,
    marginBottom: -spacing.xl,
  },
  name: { flexShrink: 1 },
});
