import { Circle } from './Icon.js';
import { Text } from './Text.js';

const initialsOf = name => {
  const letters = name.split(/\s+/).map(([first]) => first);
  return [letters[0], letters.length > 1 ? letters.at(-1) : '']
    .join('')
    .toUpperCase();
};

export const Avatar = ({
  name = '',
  size = 30,
  tone = 'brand',
  isSolid,
  style,
}) => (
  <Circle
    accessible
    role="img"
    aria-label={name}
    size={size}
    tone={tone}
    isSolid={isSolid}
    style={style}
  >
    <Text
      variant="small"
      tone={isSolid ? 'onBrand' : tone}
      allowFontScaling={false}
      style={{ fontSize: Math.round(size * 0.36), lineHeight: size * 0.6 }}
    >
      {initialsOf(name)}
    </Text>
  </Circle>
);

/** The avatars of the first `maxCount` of `names`, then the count of the others. */
export const AvatarList = ({ names, maxCount }) => (
  <>
    {names.slice(0, maxCount).map((name, index) => (
      <Avatar key={index} name={name} />
    ))}
    {names.length > maxCount && (
      <Text variant="caption">+{names.length - maxCount}</Text>
    )}
  </>
);
