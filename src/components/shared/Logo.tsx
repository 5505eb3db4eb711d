import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO } from '../../theme/logo';
import { useTheme } from '../../theme/ThemeContext';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={LOGO.cornerRadius} fill={colors.accentFill} />
      <Path
        d={LOGO.ridgePath}
        fill="none"
        stroke={colors.snow}
        strokeWidth={LOGO.ridgeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...LOGO.marker} fill={colors.sun} />
    </Svg>
  );
}
