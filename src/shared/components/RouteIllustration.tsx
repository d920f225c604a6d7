import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import {
  colors,
  iconSizes,
  levelColors,
  mapColors,
  radii,
  sizes,
} from '../theme';
import { Icon } from './Icon';

const WIDTH = 280;
const HEIGHT = 170;
const PIN_SIZE = 40;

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

/** A road through changing weather. */
export function RouteIllustration() {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G fill={colors.accent} opacity={0.06}>
          <Ellipse cx={146} cy={88} rx={132} ry={80} />
        </G>
        <Ellipse
          cx={160}
          cy={88}
          rx={84}
          ry={58}
          fill={colors.accent}
          opacity={0.07}
        />
        <G fill="none" strokeLinecap="round">
          <Path
            d={ROAD_PATH}
            stroke={colors.accent}
            strokeWidth={22}
            opacity={0.12}
          />
          <Path d={ROAD_PATH} stroke={mapColors.routeCasing} strokeWidth={13} />
          {ROAD_PARTS.map(({ level, path }) => (
            <Path
              key={path}
              d={path}
              stroke={levelColors[level].solid}
              strokeWidth={7}
            />
          ))}
        </G>
        <G fill={colors.text} stroke={mapColors.routeCasing} strokeWidth={3}>
          <Circle cx={24} cy={146} r={8} />
          <Circle cx={256} cy={62} r={8} />
        </G>
      </Svg>
      {PINS.map(({ icon, level, left, top }) => (
        <View
          key={icon}
          style={[
            styles.pin,
            { left, top, borderColor: levelColors[level].solid },
          ]}
        >
          <Icon
            name={icon}
            size={iconSizes.lg}
            color={levelColors[level].solid}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    backgroundColor: colors.panel,
  },
});
