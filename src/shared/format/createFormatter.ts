import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { getPlaceName } from '../../domain/route/itinerary';
import type { Itinerary } from '../../domain/route/types';
import type { LocalePreferences } from '../../services/locale/DeviceLocale';
import { createTimeFormatter, type TimeFormatter } from './createTimeFormatter';
import {
  createUnitFormatter,
  type UnitFormatter,
  type Units,
} from './createUnitFormatter';

/** Turns stored metric and UTC values into text, for every screen and surface. */
export interface Formatter extends UnitFormatter, TimeFormatter {
  t: TFunction;
}

export function createFormatter(
  units: Units,
  locale: LocalePreferences,
  t: TFunction,
): Formatter {
  return {
    t,
    ...createUnitFormatter(units, t),
    ...createTimeFormatter(locale, t),
  };
}

/** Joins the parts that are present: "507 mi · 2 stops". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return compact(parts).join(' · ');
}

/** "Denver → Salt Lake City" */
export function formatEndpoints({
  origin,
  destination,
}: Pick<Itinerary, 'origin' | 'destination'>): string {
  return `${getPlaceName(origin.label)} → ${getPlaceName(destination.label)}`;
}
