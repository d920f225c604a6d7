import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { DisplayLevel } from '../../domain/hazard/types';
import type { IconName } from '../icons';
import { colors, levelColors, mapColors, radii, sizes } from '../theme';
import { Icon } from './Icon';

const WIDTH = 280;
const HEIGHT = 170;
const PIN_SIZE = 40;
const ICON_TO_PIN_RATIO = 0.6;
const STATUS_PIN = { size: 76, left: 92, top: 18 };

const ROAD_PARTS = [
  { level: 'none', path: 'M24 146 C58 146 70 116 96 108' },
  { level: 'caution', path: 'M96 108 C118 101 134 116 158 112' },
  { level: 'danger', path: 'M158 112 C178 109 190 94 202 82' },
  { level: 'none', path: 'M202 82 C218 66 234 60 256 62' },
] as const;
const ROAD_PATH = ROAD_PARTS.map(part => part.path).join(' ');

const PINS = [
  { icon: 'weather-partly-cloudy', level: 'none', left: 26, top: 82 },
  { icon: 'weather-windy', level: 'caution', left: 100, top: 52 },
  { icon: 'weather-pouring', level: 'danger', left: 158, top: 40 },
] as const;

interface RoadProps {
  /** Replaces the levels of `ROAD_PARTS`. */
  uniformLevel?: DisplayLevel;
  children: ReactNode;
}

function Road({ uniformLevel, children }: RoadProps) {
  const glowColor = levelColors[uniformLevel ?? 'none'].solid;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G fill={glowColor} fillOpacity={0.065}>
          <Ellipse cx={146} cy={88} rx={132} ry={80} />
          <Ellipse cx={160} cy={88} rx={84} ry={58} />
        </G>
        <G fill="none" strokeLinecap="round">
          <Path
            d={ROAD_PATH}
            stroke={glowColor}
            strokeWidth={22}
            opacity={0.12}
          />
          <Path d={ROAD_PATH} stroke={mapColors.routeCasing} strokeWidth={13} />
          {ROAD_PARTS.map(({ level, path }) => (
            <Path
              key={path}
              d={path}
              stroke={levelColors[uniformLevel ?? level].solid}
              strokeWidth={7}
            />
          ))}
        </G>
        <G fill={colors.text} stroke={mapColors.routeCasing} strokeWidth={3}>
          <Circle cx={24} cy={146} r={8} />
          <Circle cx={256} cy={62} r={8} />
        </G>
      </Svg>
      {children}
    </View>
  );
}

interface PinProps {
  icon: IconName;
  level: DisplayLevel;
  left: number;
  top: number;
  size?: number;
}

function Pin({ icon, level, left, top, size = PIN_SIZE }: PinProps) {
  const { solid } = levelColors[level];
  return (
    <View
      style={[
        styles.pin,
        { left, top, width: size, height: size, borderColor: solid },
      ]}
    >
      <Icon name={icon} size={size * ICON_TO_PIN_RATIO} color={solid} />
    </View>
  );
}

/** A road through changing weather. */
export function RouteIllustration() {
  return (
    <Road>
      {PINS.map(pin => (
        <Pin key={pin.icon} {...pin} />
      ))}
    </Road>
  );
}

/** The road in the colour of one `level`, under one large `icon`. */
export function StatusIllustration({
  icon,
  level,
}: Pick<PinProps, 'icon' | 'level'>) {
  return (
    <Road uniformLevel={level}>
      <Pin icon={icon} level={level} {...STATUS_PIN} />
    </Road>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',

    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    backgroundColor: colors.panel,
  },
});
