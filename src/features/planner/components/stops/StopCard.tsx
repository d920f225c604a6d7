import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { getPlaceName } from '../../../../domain/route/itinerary';
import type { Stop } from '../../../../domain/route/types';
import { HOUR_S, MINUTE_S } from '../../../../domain/time/units';
import { AppText } from '../../../../shared/components/AppText';
import { Chip } from '../../../../shared/components/Chip';
import { Icon } from '../../../../shared/components/Icon';
import { Stepper } from '../../../../shared/components/Stepper';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { colors, sizes, spacing, surfaces } from '../../../../shared/theme';
import { useAppStore, useStores } from '../../../../store/StoresProvider';
import { useIsCompact } from '../../hooks/useIsCompact';
import { IconButton } from '../IconButton';

const DWELL_OPTIONS_S = [
  ...[10, 20, 30, 45, 60, 90].map(minutes => minutes * MINUTE_S),
  ...[2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map(hours => hours * HOUR_S),
];

const DWELL_WIDTH = 120;
const COMPACT_DWELL_WIDTH = 84;
/** The daily rest of a US truck driver. */
const REST_S = 10 * HOUR_S;

interface StopCardProps {
  stop: Stop;
  index: number;
  /** The arrival time, and the departure time after a long dwell. */
  detail: string;
  /** Adds a button that sets the dwell to an overnight rest. */
  offersRest: boolean;
}

export function StopCard({ stop, index, detail, offersRest }: StopCardProps) {
  const format = useFormatter();
  const { t } = format;
  const { moveStop, removeStop, setStopDwell } = useStores().planner.getState();
  const stopCount = useAppStore('planner', plan => plan.stops.length);
  const name = getPlaceName(stop.label);
  const duration = format.formatDuration(stop.dwellS);
  const restDuration = format.formatDuration(REST_S);
  const isCompact = useIsCompact();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Sortable.Handle>
          <View testID={`drag-handle-${index}`} style={styles.handle}>
            <Icon name="drag-horizontal-variant" />
          </View>
        </Sortable.Handle>
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
        <IconButton
          label={t('stops.remove', { name })}
          icon="trash-can-outline"
          onPress={() => removeStop(index)}
        />
      </View>
      <View style={styles.controls}>
        <Stepper
          name={t('stops.dwell', { name })}
          values={DWELL_OPTIONS_S}
          value={stop.dwellS}
          valueText={isCompact ? duration : t('planner.dwell', { duration })}
          minValueWidth={isCompact ? COMPACT_DWELL_WIDTH : DWELL_WIDTH}
          onChange={dwellS => setStopDwell(index, dwellS)}
        />

        <View style={styles.row}>
          <IconButton
            label={t('stops.moveEarlier', { name })}
            icon="arrow-up"
            disabled={index === 0}
            onPress={() => moveStop(index, index - 1)}
          />
          <IconButton
            label={t('stops.moveLater', { name })}
            icon="arrow-down"
            disabled={index === stopCount - 1}
            onPress={() => moveStop(index, index + 1)}
          />
        </View>
      </View>
      {offersRest && stop.dwellS < REST_S && (
        <View style={styles.row}>
          <Chip
            icon="bed"
            text={t('stops.rest', { duration: restDuration })}
            label={t('stops.restAt', { duration: restDuration, name })}
            onPress={() => setStopDwell(index, REST_S)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  texts: { flex: 1, paddingLeft: spacing.xs },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
