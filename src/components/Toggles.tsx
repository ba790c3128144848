import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Switch, View } from 'react-native';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'start' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** Only the picture. The row or Touchable around it takes the tap and has the role. */
export function Tick({ isChecked, round }: { isChecked: boolean; round?: boolean }) {
  const { colors } = useTheme();
  const surface = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.fieldBorder };
  return (
    <View style={[styles.box, round && styles.round, surface]}>
      {isChecked && <Icon icon={Check} color="onFill" size={16} />}
    </View>
  );
}

export function CheckRow({ value, onChange, ...row }: RowProps) {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={<Tick isChecked={value} />}
    />
  );
}

export function SwitchRow({ value, onChange, ...row }: RowProps) {
  const { colors } = useTheme();
  const picture = (
    <View aria-hidden style={styles.untouchable}>
      <Switch
        value={value}
        trackColor={{ false: colors.fieldBorder, true: colors.accent }}
        thumbColor={colors.onGradient}
      />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={picture}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
  untouchable: { pointerEvents: 'none' },
});
