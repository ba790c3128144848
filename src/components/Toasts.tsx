import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../theme/palettes';
import { radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { changeToastLayout, useToastLayout } from './toastLayout';
import { Touchable } from './Touchable';

interface ToastAction {
  label: string;
  run(): void;
}

const SHOWN_MS = { success: 2500, problem: 5000, withAction: 8000 };

let offersAction = false;

export function showToast(text: string, tone: Tone = 'success', action?: ToastAction): void {
  offersAction = action !== undefined;
  const toRead = tone === 'success' ? SHOWN_MS.success : SHOWN_MS.problem;
  Toast.show({
    type: 'note',
    text1: text,
    props: { tone, action },
    visibilityTime: action ? SHOWN_MS.withAction : toRead,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For when the member has gone on to something else, so that Undo cannot be taken to mean that. */
export function withdrawToastAction(): void {
  if (offersAction) Toast.hide();
}

const config: ToastConfig = {
  note: ({ text1 = '', props, isVisible }) =>
    isVisible ? <Note text={text1} tone={props.tone} action={props.action} /> : null,
};

/** Toasts stand at the foot of the screen's body, or at the top while a sheet or the keyboard is there. */
export function Toasts() {
  const insets = useSafeAreaInsets();
  const toastHeight = useToastLayout('toastHeight');
  const bodyEnd = useToastLayout('bodyEnd');
  const isSheetOpen = useToastLayout('isSheetOpen');
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const height = isSheetOpen || isTyping || !bodyEnd ? insets.top + toastHeight : bodyEnd;

  return (
    <View style={[styles.area, { height }]}>
      <Toast config={config} type="note" position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
}

function Note({ text, tone, action }: { text: string; tone: Tone; action?: ToastAction }) {
  const { colors } = useTheme();
  const [toastHeight, setToastHeight] = useState(0);
  useEffect(() => {
    changeToastLayout({ toastHeight });
    return () => changeToastLayout({ toastHeight: 0 });
  }, [toastHeight]);

  return (
    <View onLayout={event => setToastHeight(event.nativeEvent.layout.height)} style={styles.margin}>
      <Row
        gap="md"
        style={[styles.note, !action && styles.untouchable, { backgroundColor: colors[tone] }]}
      >
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color="onFill" />
        <Text variant="body" color="onFill" style={styles.text}>
          {text}
        </Text>
        {action && <ActionButton {...action} />}
      </Row>
    </View>
  );
}

function ActionButton({ label, run }: ToastAction) {
  function press() {
    Toast.hide();
    run();
  }
  return (
    <Touchable onPress={press} style={styles.action}>
      <Text variant="cardTitle" color="onFill" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  margin: {
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  note: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.row },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.sm },
  action: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
