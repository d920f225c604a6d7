import type { ReactNode } from 'react';
import type { DisplayLevel } from '../../../../src/domain/hazard/types';
import type {
  SurfaceIcon,
  SurfaceStripSegment,
} from '../../../../src/services/surfaces/SurfaceSnapshot';
import { Icon } from '../../../../src/shared/components/Icon';
import { HAZARD_ICONS, LEVEL_ICONS } from '../../../../src/shared/icons';
import { levelColors } from '../../../../src/shared/theme';

const ICONS = {
  ...HAZARD_ICONS,
  clear: LEVEL_ICONS.none,
  unknown: LEVEL_ICONS.unknown,
};

interface StandInProps {
  name: string;
  className: string;
  children: ReactNode;
}

export function StandIn({ name, className, children }: StandInProps) {
  return (
    <figure aria-label={name} className={`stand-in ${className}`}>
      <figcaption>{name}</figcaption>
      <div className="stand-in-screen">{children}</div>
    </figure>
  );
}

interface HazardIconProps {
  icon: SurfaceIcon;
  level: DisplayLevel;
}

export function HazardIcon({ icon, level }: HazardIconProps) {
  return <Icon name={ICONS[icon]} color={levelColors[level].solid} />;
}

export function Strip({ strip }: { strip: SurfaceStripSegment[] }) {
  return (
    <div className="stand-in-strip">
      {strip.map(({ level, fraction }, index) => (
        <span
          key={index}
          style={{
            flex: 100 * fraction,
            background: levelColors[level].strip,
          }}
        />
      ))}
    </div>
  );
}
