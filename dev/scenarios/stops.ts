import { HOUR_S } from '../../src/domain/time/units';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { getTown } from '../sampleData/loadSampleData';
import { finishOnboarding, planRoute } from './shared/appState';

const THREE_STOPS = ['Rock Springs, WY', 'Cheyenne, WY', 'Laramie, WY'];
const TEN_STOPS = [
  ...THREE_STOPS,
  'Fort Collins, CO',
  'Rawlins, WY',
  'Evanston, WY',
  'Ogden, UT',
  'Provo, UT',
  'Casper, WY',
  'Grand Junction, CO',
];

function openStops(labels: string[], origin?: string, destination?: string) {
  return async (context: PreviewContext) => {
    await finishOnboarding(context);
    await planRoute(context, origin, destination);
    for (const label of labels) {
      context.stores.planner.getState().addStop(getTown(label));
    }
    context.navigation.navigate('Planner');
    context.navigation.navigate('Stops');
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'stops-search',
    setUpApp: openStops([]),
    steps: [{ type: 'Lar', into: 'Search for a stop' }],
  },
  {
    name: 'stops-empty',
    setUpApp: openStops([]),
    steps: [{ press: 'Cancel' }],
  },
  {
    name: 'stops-list',
    setUpApp: openStops(THREE_STOPS),
    steps: [
      ({ stores }) => stores.planner.getState().setStopDwell(1, 1.5 * HOUR_S),
    ],
  },
  {
    name: 'stops-manual-order',
    setUpApp: openStops(THREE_STOPS.slice(1)),
    steps: [{ press: 'Move Laramie earlier' }],
  },
  {
    name: 'stops-overnight-rest',
    setUpApp: openStops(
      ['Fargo, ND', 'Billings, MT'],
      'Chicago, IL',
      'Seattle, WA',
    ),
    steps: [{ press: 'Rest 10 h at Fargo' }],
  },
  { name: 'stops-limit-reached', setUpApp: openStops(TEN_STOPS) },
];
