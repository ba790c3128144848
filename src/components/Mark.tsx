import Svg, { Circle, Path } from 'react-native-svg';
import type { Palette } from '../theme/palettes';
import { MARK } from '../theme/mark';
import { useTheme } from '../theme/useTheme';

export function Mark({ size, color }: { size: number; color: keyof Palette }) {
  const ink = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.box} ${MARK.box}`} aria-hidden>
      <Path
        d={MARK.thread}
        stroke={ink}
        strokeWidth={MARK.stroke}
        strokeLinecap="round"
        fill="none"
      />
      <Circle {...MARK.bead} fill={ink} />
    </Svg>
  );
}
