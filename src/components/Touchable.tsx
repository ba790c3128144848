import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme/tokens';
import { isSecondTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a thumb's size, a role, a look when pressed, and one act for a double tap. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      onPress={event => {
        if (!isSecondTap(event)) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
