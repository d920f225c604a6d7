import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../shared/components/Icon';
import { colors, radii, spacing, surfaces } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { IconButton } from '../IconButton';
import { PlaceSearch } from '../search/PlaceSearch';
import { TextField } from '../TextField';

interface StopSearchProps {
  /** Null while the search is closed. */
  text: string | null;
  onTextChange(text: string | null): void;
}

export function StopSearch({ text, onTextChange }: StopSearchProps) {
  const { t } = useTranslation();
  const addStop = useAppStore('planner', plan => plan.addStop);
  const isOpen = text !== null;
  useEffect(() => (isOpen ? Keyboard.dismiss : undefined), [isOpen]);

  return (
    <PlaceSearch
      text={text}
      onSelect={place => {
        addStop(place);
        onTextChange(null);
      }}
    >
      <View style={[styles.pill, isOpen && styles.open]}>
        <Icon name="magnify" />
        <TextField
          autoFocus={isOpen}
          label={t('stops.search')}
          placeholder={t('stops.search')}
          value={text ?? ''}
          returnKeyType="search"
          onFocus={() => onTextChange(text ?? '')}
          onChangeText={onTextChange}
        />
        {isOpen && (
          <IconButton
            label={t('common.cancel')}
            icon="close"
            onPress={() => onTextChange(null)}
          />
        )}
      </View>
    </PlaceSearch>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...surfaces.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  open: { ...surfaces.glow, marginBottom: 0, borderColor: colors.accent },
});
