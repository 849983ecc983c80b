import { useTheme } from '@rneui/themed';
import Svg, { Path, Rect } from 'react-native-svg';

export const Logo = ({ size }) => {
  const { colors } = useTheme().theme;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={colors.mark} />
      <Path
        d="M46 22A26 26 0 1 0 73.7 52"
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M67 12Q70 27 85 30Q70 33 67 48Q64 33 49 30Q64 27 67 12Z"
        fill={colors.sparkle}
      />
    </Svg>
  );
};
