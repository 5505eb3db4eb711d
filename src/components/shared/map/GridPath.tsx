import { Path } from 'react-native-svg';
import type { Size } from '../../../domain/drawing/geometry';
import type { GridLines } from '../../../domain/drawing/gridLines';
import { useTheme } from '../../../theme/ThemeContext';

export function GridPath({ eastings, northings, size }: GridLines & { size: Size }) {
  const { colors } = useTheme();
  const pathData = [
    ...eastings.map(({ offset }) => `M${offset} 0V${size.height}`),
    ...northings.map(({ offset }) => `M0 ${offset}H${size.width}`),
  ].join('');
  return pathData !== '' && <Path d={pathData} stroke={colors.diagramGrid} strokeOpacity={0.22} />;
}
