/** Distinguishes forecast frames from observed ones, and from every hazard level. */
export const nowcastColors = { solid: '#c3a6ff', tint: '#c3a6ff24' } as const;
