import {
  FlexWidget,
  IconWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../../shared/theme';
import type { SurfaceStripSegment, WidgetEntry } from '../../SurfaceSnapshot';
import { ICON_FONT_NAME, LEVEL_CODE_POINTS } from '../surfaceGlyphs';

// The library calls these components as plain functions: they cannot use hooks
// or fragments, and cannot return null.

/** The library truncates `flex` to an integer. */
const STRIP_FLEX_TOTAL = 1000;

/** Every theme colour is hexadecimal, but some are typed as `string`. */
function asHexColor(color: string): HexColor {
  return color as HexColor;
}

interface WidgetTextProps {
  text: string;
  variant: keyof typeof typography;
  color?: string;
  maxLines?: number;
}

export function WidgetText({
  text,
  variant,
  color = colors.text,
  maxLines = 1,
}: WidgetTextProps) {
  const { fontSize, fontWeight } = typography[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ color: asHexColor(color), fontSize, fontWeight }}
    />
  );
}

interface WidgetIconProps {
  codePoint: number;
  size: keyof typeof iconSizes;
  color: string;
}

export function WidgetIcon({ codePoint, size, color }: WidgetIconProps) {
  return (
    <IconWidget
      font={ICON_FONT_NAME}
      icon={String.fromCodePoint(codePoint)}
      size={iconSizes[size]}
      style={{ color: asHexColor(color) }}
    />
  );
}

export function LevelChip({ entry }: { entry: WidgetEntry }) {
  const { text, tint } = levelColors[entry.level];
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: asHexColor(tint),
      }}
    >
      <WidgetIcon
        codePoint={LEVEL_CODE_POINTS[entry.level]}
        size="sm"
        color={text}
      />
      <WidgetText text={entry.levelText} variant="label" color={text} />
    </FlexWidget>
  );
}

export function WidgetStrip({ strip }: { strip: SurfaceStripSegment[] }) {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        width: 'match_parent',
        flexGap: sizes.hairline,
      }}
    >
      {strip.map(({ level, fraction }, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: Math.ceil(fraction * STRIP_FLEX_TOTAL),
            // The minimum: `flex` adds to it, so a short hazard stays visible.
            width: spacing.xxs,
            height: sizes.strip,
            borderRadius: sizes.strip / 2,
            backgroundColor: asHexColor(levelColors[level].strip),
          }}
        />
      ))}
    </FlexWidget>
  );
}
