import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { FlatList, Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import {
  colors,
  levelColors,
  opacities,
  sizes,
  spacing,
  surfaces,
  typography,
} from '../../../../shared/theme';
import type { WidgetStorage } from './widgetStorage';

interface WidgetSetupScreenProps {
  widgetId: number;
  storage: WidgetStorage;
  t: TFunction;
  onSaved(): Promise<void>;
  onCancel(): void;
}

interface RouteChoice {
  /** Null follows the snapshot's first route. */
  id: string | null;
  name: string;
  hint?: string;
}

interface ChoiceCardProps {
  choice: RouteChoice;
  isSelected: boolean;
  onPress(): void;
}

function ChoiceCard({ choice, isSelected, onPress }: ChoiceCardProps) {
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={choice.name}
      accessibilityHint={choice.hint}
      accessibilityState={{ checked: isSelected }}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        isSelected && surfaces.selectedCard,
        pressed && styles.pressed,
      ]}
    >
      <Text style={styles.name}>{choice.name}</Text>
      {choice.hint && <Text style={styles.hint}>{choice.hint}</Text>}
    </Pressable>
  );
}

/** The launcher opens this in an activity of its own to add or reconfigure a widget. */
export function WidgetSetupScreen({
  widgetId,
  storage,
  t,
  onSaved,
  onCancel,
}: WidgetSetupScreenProps) {
  const [routes, setRoutes] = useState<RouteChoice[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [failedStep, setFailedStep] = useState<'load' | 'save' | null>(null);

  useEffect(() => {
    Promise.all([storage.readSnapshot(), storage.readRouteId(widgetId)]).then(
      ([snapshot, routeId]) => {
        setRoutes(snapshot?.routes ?? []);
        setSelectedId(routeId);
      },
      () => setFailedStep('load'),
    );
  }, [storage, widgetId]);

  function saveChoice(routeId: string | null) {
    storage
      .writeRouteId(widgetId, routeId)
      .then(onSaved)
      .catch(() => setFailedStep('save'));
  }

  const automaticChoice = {
    id: null,
    name: t('device.widget.automaticRoute'),
    hint: t('device.widget.automaticRouteHint'),
  };

  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.screen}>
        <FlatList<RouteChoice>
          contentContainerStyle={styles.list}
          data={[automaticChoice, ...routes]}
          keyExtractor={({ id }) => id ?? 'automatic'}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text accessibilityRole="header" style={styles.title}>
                {t('device.widget.chooseRoute')}
              </Text>
              <Text style={styles.hint}>
                {t('device.widget.chooseRouteHint')}
              </Text>
            </View>
          }
          renderItem={({ item }) => (
            <ChoiceCard
              choice={item}
              isSelected={item.id === selectedId}
              onPress={() => saveChoice(item.id)}
            />
          )}
        />
        {failedStep && (
          <Text accessibilityRole="alert" style={styles.error}>
            {t(`device.widget.${failedStep}Failed`)}
          </Text>
        )}
        <Pressable
          accessibilityRole="button"
          onPress={onCancel}
          style={({ pressed }) => [styles.cancel, pressed && styles.pressed]}
        >
          <Text style={styles.cancelText}>{t('device.widget.cancel')}</Text>
        </Pressable>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { padding: spacing.lg, gap: spacing.md },
  header: { gap: spacing.xs, paddingVertical: spacing.sm },
  title: { ...typography.title, color: colors.text },
  card: { ...surfaces.card, padding: spacing.lg, gap: spacing.xxs },
  name: { ...typography.bodyStrong, color: colors.text },
  hint: { ...typography.caption, color: colors.textSecondary },
  error: {
    ...typography.caption,
    color: levelColors.danger.text,
    paddingHorizontal: spacing.lg,
    textAlign: 'center',
  },
  cancel: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cancelText: { ...typography.bodyStrong, color: colors.accent },
  pressed: { opacity: opacities.pressed },
});
