import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function showToast(text: string, tone: Tone = 'success'): void {
  Toast.show({
    type: 'note',
    text1: text,
    props: { tone },
    visibilityTime: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

const config: ToastConfig = {
  note: ({ text1 = '', props, isVisible }) =>
    isVisible ? <Note text={text1} tone={props.tone} /> : null,
};

export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} type="note" topOffset={insets.top + space.sm} />;
}

function Note({ text, tone }: { text: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[styles.note, { backgroundColor: colors[tone] }]}>
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color="onFill" />
      <Text variant="body" color="onFill" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    pointerEvents: 'none',
    marginHorizontal: space.lg,
    padding: space.md,
    borderRadius: radius.row,
  },
  text: { flexShrink: 1 },
});
