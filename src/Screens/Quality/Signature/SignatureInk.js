import { useTheme } from '@rneui/themed';
import Svg, { Path } from 'react-native-svg';

/** Draws `path` over its parent. */
export const SignatureInk = ({ path, viewBox }) => {
  const { colors } = useTheme().theme;
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
