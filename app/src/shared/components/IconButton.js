import { createStyles } from '../theme';
import { Icon, IconCircle } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.label The accessible name.
 * @param {string} [props.tone] A key of `TONES`; draws a tinted circle of diameter `size`.
 * @param {string} [props.color] The icon's colour token, at `iconSize`, when there is no `tone`.
 */
export function IconButton({
  icon,
  label,
  tone,
  color = 'caption',
  size = 44,
  iconSize = 24,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {tone ? (
        <IconCircle name={icon} tone={tone} size={size} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
