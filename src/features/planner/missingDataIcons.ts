import type { DataState } from '../../domain/forecast/types';
import type { IconName } from '../../shared/icons';

export const MISSING_DATA_ICONS: Record<Exclude<DataState, 'ok'>, IconName> = {
  loading: 'cloud-download-outline',
  unavailable: 'cloud-off-outline',
  outOfRange: 'clock-alert-outline',
  outOfCoverage: 'earth-off',
};
