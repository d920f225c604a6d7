import { createInstance, type i18n, type TFunction } from 'i18next';
import alerts from './locales/en/alerts.json';
import bestDeparture from './locales/en/bestDeparture.json';
import billing from './locales/en/billing.json';
import common from './locales/en/common.json';
import compare from './locales/en/compare.json';
import device from './locales/en/device.json';
import format from './locales/en/format.json';
import onboarding from './locales/en/onboarding.json';
import planner from './locales/en/planner.json';
import radar from './locales/en/radar.json';
import routes from './locales/en/routes.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import standby from './locales/en/standby.json';
import stops from './locales/en/stops.json';
import surfaces from './locales/en/surfaces.json';
import trip from './locales/en/trip.json';
import tripDays from './locales/en/tripDays.json';
import weather from './locales/en/weather.json';

const translation = {
  alerts,
  bestDeparture,
  billing,
  common,
  compare,
  device,
  format,
  onboarding,
  planner,
  radar,
  routes,
  search,
  settings,
  standby,
  stops,
  surfaces,
  trip,
  tripDays,
  weather,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // No text is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** For code that runs outside React. */
export function createTranslator(): TFunction {
  return createI18n().t;
}
