import { compact, memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import QuickLRU from 'quick-lru';
import { getPlaceName } from '../../domain/route/itinerary';
import type { Itinerary } from '../../domain/route/types';
import type { LocalePreferences } from '../../services/locale/DeviceLocale';
import { createTimeFormatter, type TimeFormatter } from './createTimeFormatter';
import {
  createUnitFormatter,
  type UnitFormatter,
  type Units,
} from './createUnitFormatter';

const MAX_CACHED_TEXT_COUNT = 1000;

/** Turns stored metric and UTC values into text, for every screen and surface. */
export interface Formatter extends UnitFormatter, TimeFormatter {
  t: TFunction;
}

/** An i18next lookup costs far more than a cache read, and rows and widget timelines repeat their texts. */
function memoizeTranslator(translate: TFunction): TFunction {
  const getText = memoize((args: Parameters<TFunction>) => translate(...args), {
    getCacheKey: JSON.stringify,
    cache: new QuickLRU({ maxSize: MAX_CACHED_TEXT_COUNT }),
  });
  return ((...args: Parameters<TFunction>) => getText(args)) as TFunction;
}

export function createFormatter(
  units: Units,
  locale: LocalePreferences,
  translate: TFunction,
): Formatter {
  const t = memoizeTranslator(translate);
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
