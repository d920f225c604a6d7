import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Route } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useRouteRefresh } from '../../../shared/hooks/useRouteRefresh';
import { levelColors, radii, sizes, spacing } from '../../../shared/theme';
import { RouteCard } from './RouteCard';

const ACTION_WIDTH = 96;

interface RouteRowProps {
  route: Route;
  /** Only a visible row refreshes its forecast. */
  isVisible: boolean;
  onOpen(route: Route): void;
  onDelete(route: Route): void;
}

/** A card that swipes left to reveal Delete. */
export const RouteRow = memo(
  ({ route, isVisible, onOpen, onDelete }: RouteRowProps) => {
    const { t } = useTranslation();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiped, setIsSwiped] = useState(false);
    useRouteRefresh(isVisible ? route : null);

    function requestDelete() {
      swipeable.current?.close();
      onDelete(route);
    }

    const renderDeleteAction = () => (
      <View style={styles.actionArea}>
        {isSwiped && (
          <Touchable
            label={t('routes.delete.actionLabel', { name: route.name })}
            onPress={requestDelete}
            style={styles.action}
          >
            <Icon name="trash-can-outline" color={levelColors.danger.text} />
            <AppText variant="captionStrong" color={levelColors.danger.text}>
              {t('routes.delete.action')}
            </AppText>
          </Touchable>
        )}
      </View>
    );

    return (
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        containerStyle={styles.container}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <RouteCard
          route={route}
          onPress={() => !isSwiped && onOpen(route)}
          onDelete={requestDelete}
        />
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionArea: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: levelColors.danger.solid,
    backgroundColor: levelColors.danger.surface,
  },
});
