import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import { getPlaceName } from '../../../../domain/route/itinerary';
import type { Place } from '../../../../domain/route/types';
import { colors, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { CurrentLocationRow } from './CurrentLocationRow';
import { SearchFeedback } from './SearchFeedback';
import { SuggestionRow } from './SuggestionRow';

type Row = Place | 'currentLocation' | 'feedback';

interface PlaceSearchProps {
  /** The typed text, or null while no field is being edited. */
  text: string | null;
  offersCurrentLocation?: boolean;
  /** The text fields, shown above the suggestions. */
  children: ReactElement;
  onSelect(place: Place): void;
}

function filterPlaces(places: Place[], text: string): Place[] {
  const query = text.trim().toLowerCase();
  return places.filter(({ label }) => label.toLowerCase().includes(query));
}

/** While a field is being edited, its suggestions fill the rest of the parent. */
export function PlaceSearch({
  text,
  offersCurrentLocation = false,
  children,
  onSelect,
}: PlaceSearchProps) {
  const { t } = useTranslation();
  const { status, places, retrySearch } = usePlaceSearch(text ?? '');
  const recentPlaces = useAppStore('recentPlaces', state => state.places);
  const addRecentPlace = useAppStore('recentPlaces', state => state.addPlace);
  const showsRecentPlaces = status === 'tooShort' || status === 'failed';
  const rows: Row[] = [
    ...(showsRecentPlaces ? filterPlaces(recentPlaces, text ?? '') : places),
    'feedback',
  ];
  if (status === 'tooShort' && offersCurrentLocation) {
    rows.unshift('currentLocation');
  }

  function renderRow({ item: row }: { item: Row }) {
    if (row === 'currentLocation') {
      return <CurrentLocationRow onSelect={onSelect} />;
    }
    if (row === 'feedback') {
      return <SearchFeedback status={status} onRetry={retrySearch} />;
    }
    const name = getPlaceName(row.label);
    const region = row.label.slice(name.length + 1).trim();
    return (
      <SuggestionRow
        label={row.label}
        icon={showsRecentPlaces ? 'history' : 'map-marker'}
        title={name}
        detail={status === 'coordinates' ? t('search.coordinates') : region}
        onPress={() => {
          addRecentPlace(row);
          onSelect(row);
        }}
      />
    );
  }

  return (
    <AutocompleteInput
      data={rows}
      hideResults={text === null}
      renderTextInput={() => children}
      containerStyle={text === null ? styles.closed : styles.open}
      inputContainerStyle={styles.fields}
      listContainerStyle={styles.open}
      flatListProps={{
        style: styles.list,
        contentContainerStyle: styles.listContent,
        keyboardShouldPersistTaps: 'always',
        keyExtractor: row => (typeof row === 'string' ? row : row.label),
        renderItem: renderRow,
      }}
    />
  );
}

// `closed`, `fields` and `list` undo the library's default styles.
const styles = StyleSheet.create({
  open: { flex: 1 },
  closed: { flex: undefined },
  fields: { borderWidth: 0 },
  list: {
    position: 'relative',
    margin: 0,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
  listContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
