import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = size.fab + space.xxxl;

export function FloatingButton({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Gradient hasText={false} />
      <Icon icon={icon} color="onGradient" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.fab,
    height: size.fab,
    borderRadius: radius.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 12px rgba(0,0,0,0.25)',
  },
});
