import { colors } from '.';

export interface StandbyPalette {
  /** The clock, the temperature and its icon. At least 3:1 on black. */
  large: string;
  text: string;
  secondary: string;
  card: string;
  /** For the hazard strip and the exit button. */
  graphicOpacity: number;
}

/** Level colours are the same in both, so that a hazard stands out at night. */
export const standbyPalettes: Record<'day' | 'night', StandbyPalette> = {
  day: {
    large: colors.text,
    text: colors.text,
    secondary: colors.textSecondary,
    card: '#0a0f20',
    graphicOpacity: 1,
  },
  night: {
    large: '#66667e',
    text: '#9494ac',
    secondary: '#7a7a94',
    card: colors.black,
    graphicOpacity: 0.6,
  },
};

export const standbySizes = { temperature: 56, skyIcon: 64 } as const;
