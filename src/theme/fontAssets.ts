import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import monoFont from '../../assets/fonts/DMMono_500Medium.ttf';
import regularFont from '../../assets/fonts/DMSans_400Regular.ttf';
import mediumFont from '../../assets/fonts/DMSans_500Medium.ttf';
import boldFont from '../../assets/fonts/DMSans_700Bold.ttf';
import blackFont from '../../assets/fonts/DMSans_900Black.ttf';
import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.regular]: regularFont,
  [FONTS.medium]: mediumFont,
  [FONTS.bold]: boldFont,
  [FONTS.black]: blackFont,
  [FONTS.mono]: monoFont,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
