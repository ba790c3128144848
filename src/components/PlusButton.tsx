import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { radius } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tab's main action. It sits in the top bar, where it covers no row's buttons. */
export function PlusButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Gradient hasText={false} />
      <Icon icon={Plus} color="onGradient" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
