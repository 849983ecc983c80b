import { unstable_createElement as createElement } from 'react-native';

const bare = {
  borderWidth: 0,
  backgroundColor: 'transparent',
  boxSizing: 'border-box',
  paddingVertical: 0,
};

export const DateTimeInput = ({
  mode,
  label,
  value,
  onChange,
  colorScheme,
  style,
}) =>
  createElement('input', {
    type: mode,
    'aria-label': label,
    value: value ?? '',
    onChange: ({ target }) => onChange(target.value || null),
    style: [style, bare, { colorScheme }],
  });
