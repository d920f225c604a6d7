import type { Scenario } from '../preview/Scenario';

const TO_UNITS = [{ press: 'Truck' }, { press: 'Continue' }];
const TO_LOCATION = [...TO_UNITS, { press: 'Continue' }];

export const scenarios: Scenario[] = [
  { name: 'onboarding-vehicle', steps: [{ press: 'Truck' }] },
  { name: 'onboarding-units', steps: TO_UNITS },
  { name: 'onboarding-location', steps: TO_LOCATION },
  {
    name: 'onboarding-location-denied',
    setUpServices: ({ location }) => location.setRequestResult('denied'),
    steps: [...TO_LOCATION, { press: 'Continue' }],
  },
];
