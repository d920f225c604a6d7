import {
  FlexWidget,
  IconWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import { LEVEL_ICONS, type IconName } from '../../../../shared/icons';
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
import { getCodePoint, ICON_FONT_NAME } from '../surfaceGlyphs';

// The library calls these components as plain functions: they cannot use hooks
// or fragments, and cannot return null.

/** The library truncates `flex` to an integer. */
const STRIP_FLEX_TOTAL = 1000;

const styles = {
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  strip: {
    flexDirection: 'row',
    width: 'match_parent',
    flexGap: sizes.hairline,
  },
} satisfies Record<string, FlexWidgetStyle>;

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
  name: IconName;
  size: keyof typeof iconSizes;
  color: string;
}

export function WidgetIcon({ name, size, color }: WidgetIconProps) {
  return (
    <IconWidget
      font={ICON_FONT_NAME}
      icon={String.fromCodePoint(getCodePoint(name))}
      size={iconSizes[size]}
      style={{ color: asHexColor(color) }}
    />
  );
}

export function LevelChip({ entry }: { entry: WidgetEntry }) {
  const { text, tint } = levelColors[entry.level];
  return (
    <FlexWidget style={{ ...styles.chip, backgroundColor: asHexColor(tint) }}>
      <WidgetIcon name={LEVEL_ICONS[entry.level]} size="sm" color={text} />
      <WidgetText text={entry.levelText} variant="label" color={text} />
    </FlexWidget>
  );
}

export function WidgetStrip({ strip }: { strip: SurfaceStripSegment[] }) {
  return (
    <FlexWidget style={styles.strip}>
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
