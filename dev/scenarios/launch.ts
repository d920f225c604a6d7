import type { Scenario } from '../preview/Scenario';

export const scenarios: Scenario[] = [{ name: 'fresh-install' }];
