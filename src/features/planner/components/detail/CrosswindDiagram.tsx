import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, mapColors } from '../../../../shared/theme';

const SIZE = 88;
/** The drawing's origin is its centre. */
const VIEW_BOX = '-44 -44 88 88';
const RADIUS = 43;
const ROAD_PATH = 'M-11 -41.5A43 43 0 0 1 11 -41.5V41.5A43 43 0 0 1 -11 41.5Z';
const LANE_PATH = 'M0 -40V-20M0 21V41';
const VEHICLE = { x: -6.5, y: -14, width: 13, height: 28, rx: 4 };
const WINDSHIELD = { x: -4.5, y: -8, width: 9, height: 4.5, rx: 1.5 };
/** A headwind: it points at the vehicle from the top. */
const ARROW_PATH = 'M0 -39V-19M-7 -26L0 -19L7 -26';

interface CrosswindDiagramProps {
  /** Where the wind comes from: 0 is ahead, 90 the right. Null draws no arrow. */
  angleDeg: number | null;
  color: string;
}

/** The road upright, the vehicle on it, and the wind at its true angle. */
export function CrosswindDiagram({ angleDeg, color }: CrosswindDiagramProps) {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
      <Circle r={RADIUS} fill={colors.panel} stroke={colors.border} />
      <Path d={ROAD_PATH} fill={colors.border} />
      <Path
        d={LANE_PATH}
        stroke={mapColors.majorRoad}
        strokeWidth={1.5}
        strokeDasharray="6 5"
      />
      <Rect {...VEHICLE} fill={colors.text} />
      <Rect {...WINDSHIELD} fill={colors.border} />
      {angleDeg !== null && (
        <G transform={`rotate(${angleDeg})`}>
          <Path
            d={ARROW_PATH}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
}
