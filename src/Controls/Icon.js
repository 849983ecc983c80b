import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@rneui/themed';
import { View } from 'react-native';

export const Icon = ({ name, size = 22, tone = 'text' }) => {
  const { colors } = useTheme().theme;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
};

export const Circle = ({ size, tone = 'brand', style, ...props }) => {
  const { colors } = useTheme().theme;
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[`${tone}Tint`],
  };
  return <View style={[circle, style]} {...props} />;
};

export const IconCircle = ({ icon, size = 38, tone = 'brand' }) => (
  <Circle size={size} tone={tone}>
    <Icon name={icon} size={Math.round(size * 0.58)} tone={tone} />
  </Circle>
);
