import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import type { Place } from '../../../../domain/route/types';
import { BackButton } from '../../../../shared/components/BackButton';
import { Icon } from '../../../../shared/components/Icon';
import {
  colors,
  iconSizes,
  sizes,
  spacing,
  surfaces,
} from '../../../../shared/theme';
import { useAppStore, useStores } from '../../../../store/StoresProvider';
import { useIsCompact } from '../../hooks/useIsCompact';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { AddStopButton } from './AddStopButton';
import { EndpointSummary } from './EndpointSummary';
import { PlaceSearch } from './PlaceSearch';

export type Endpoint = 'origin' | 'destination';

/** The endpoint being edited, and the text typed for it. */
export interface EndpointQuery {
  endpoint: Endpoint;
  text: string;
}

interface EndpointSearchProps {
  query: EndpointQuery | null;
  onQueryChange(query: EndpointQuery | null): void;
}

interface EndpointFieldProps extends EndpointSearchProps {
  endpoint: Endpoint;
}

/** Keeps the start of a long label in view. */
const START_SELECTION = { start: 0, end: 0 };

function EndpointField({ endpoint, query, onQueryChange }: EndpointFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const label = useAppStore('planner', plan => plan[endpoint]?.label);
  const isEditing = query?.endpoint === endpoint;
  useEffect(() => {
    if (isEditing) {
      inputRef.current?.focus();
    }
  }, [isEditing]);

  const isOrigin = endpoint === 'origin';
  const isHighlighted = query ? isEditing : isOrigin;
  return (
    <>
      <Icon
        name={isOrigin ? 'circle-double' : 'map-marker'}
        size={iconSizes.md}
        color={isHighlighted ? colors.accent : colors.text}
      />
      <TextField
        ref={inputRef}
        label={t(`search.${endpoint}`)}
        placeholder={label ?? t(`search.${endpoint}Placeholder`)}
        value={isEditing ? query.text : label ?? ''}
        selection={isEditing ? undefined : START_SELECTION}
        returnKeyType="search"
        style={styles.input}
        onFocus={() => isEditing || onQueryChange({ endpoint, text: '' })}
        onChangeText={text => onQueryChange({ endpoint, text })}
      />
    </>
  );
}

/** The card with Origin and Destination, and the suggestions for the one being edited. */
export const EndpointSearch = memo((props: EndpointSearchProps) => {
  const { query, onQueryChange } = props;
  const { t } = useTranslation();
  const { planner } = useStores();
  const isEditing = query !== null;
  const origin = useAppStore('planner', plan => plan.origin);
  const destination = useAppStore('planner', plan => plan.destination);
  const isCompact = useIsCompact();
  useEffect(() => (isEditing ? Keyboard.dismiss : undefined), [isEditing]);

  function selectPlace(place: Place) {
    const plan = planner.getState();
    const isOrigin = query?.endpoint === 'origin';
    const otherEndpoint = isOrigin ? 'destination' : 'origin';
    (isOrigin ? plan.setOrigin : plan.setDestination)(place);
    onQueryChange(
      plan[otherEndpoint] ? null : { endpoint: otherEndpoint, text: '' },
    );
  }

  const swapButton = (
    <IconButton
      label={t('search.swap')}
      icon="swap-vertical"
      onPress={() => planner.getState().swapEndpoints()}
    />
  );

  function renderCardContent() {
    // One row leaves a short phone more of its map.
    if (isCompact && origin && destination && !isEditing) {
      return (
        <View style={styles.row}>
          <EndpointSummary
            origin={origin}
            destination={destination}
            onPress={() => onQueryChange({ endpoint: 'destination', text: '' })}
          />
          {swapButton}
          <AddStopButton />
        </View>
      );
    }
    return (
      <>
        <View style={styles.row}>
          <EndpointField endpoint="origin" {...props} />
          {!isEditing && swapButton}
        </View>
        <View style={styles.divider} />
        <View style={styles.row}>
          <EndpointField endpoint="destination" {...props} />
          {!isEditing && <AddStopButton />}
        </View>
      </>
    );
  }

  return (
    <PlaceSearch
      text={query?.text ?? null}
      offersCurrentLocation={query?.endpoint === 'origin'}
      onSelect={selectPlace}
    >
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.card}>{renderCardContent()}</View>
      </View>
    </PlaceSearch>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  card: {
    ...surfaces.panel,
    ...surfaces.glow,
    flex: 1,
    borderColor: colors.accent,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  input: { marginLeft: spacing.sm },
  divider: {
    height: sizes.hairline,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
});
