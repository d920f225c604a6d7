import type { TextStyle } from 'react-native';

export const tripTypography = {
  /** The next hazard in a narrow column. */
  compactHeadline: { fontSize: 20, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;
