import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useCoverScreen } from './SheetHost';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OPENING_TIME_MS = 1000;
const MOST_REMOUNTS = 2;

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  onClose(): void;
  /** While it holds typed text, a stray swipe or a tap beside the sheet does not close it. */
  holdsInput?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. Its children are drawn outside their
 * screen, so hooks that need the screen's route or focus belong in the component
 * that mounts it, and a text field's state belongs inside it.
 */
export function Sheet({ title, onClose, holdsInput = false, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const coverScreen = useCoverScreen();
  // A tapped reminder can open another screen. The sheet then waits out of sight, with its text.
  const isInSight = useIsFocused();
  useEffect(() => (isInSight ? coverScreen() : undefined), [coverScreen, isInSight]);
  useEffect(() => Keyboard.dismiss(), [isInSight]);
  useBackButton(onClose, isInSight);
  const { attempt, animatedIndex, onLayout } = useRemountUntilSeen();

  return (
    <Portal>
      <View
        aria-hidden={!isInSight}
        style={[StyleSheet.absoluteFill, styles.layer, !isInSight && styles.away]}
      >
        <BottomSheet
          key={attempt}
          animatedIndex={animatedIndex}
          accessible={false}
          topInset={insets.top}
          maxDynamicContentSize={height * 0.85}
          enablePanDownToClose={!holdsInput}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backdropComponent={holdsInput ? InertBackdrop : ClosingBackdrop}
          backgroundStyle={[styles.surface, { backgroundColor: colors.card }]}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              gap="md"
              role="dialog"
              aria-label={title}
              onLayout={onLayout}
              style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
            >
              <Row>
                <Text variant="header" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton bare icon={X} label={t('common.close')} onPress={onClose} />
              </Row>
              <InSheetContext value>{children}</InSheetContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

/**
 * A sheet that mounts while JavaScript is busy can miss all of its animations, and stay below the
 * screen (gorhom/react-native-bottom-sheet#2721). One that has not begun to rise is mounted afresh.
 */
function useRemountUntilSeen() {
  const animatedIndex = useSharedValue(-1);
  const [attempt, setAttempt] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  // It cannot rise before its content is measured, so the time counts from then.
  function onLayout() {
    if (timer.current !== undefined || attempt === MOST_REMOUNTS) return;
    timer.current = setTimeout(() => {
      if (animatedIndex.get() > -1) return;
      timer.current = undefined;
      setAttempt(attempt + 1);
    }, OPENING_TIME_MS);
  }
  return { attempt, animatedIndex, onLayout };
}

function useBackButton(onBack: () => void, isEnabled: boolean) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** It closes through a Touchable, which ignores the second half of the double tap that opened the sheet. */
function ClosingBackdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <InertBackdrop {...props}>
      <Touchable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </InertBackdrop>
  );
}

function InertBackdrop(props: BottomSheetBackdropProps & { children?: ReactNode }) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
}

function Handle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  away: { transform: [{ translateX: '100%' }] },
  surface: { borderRadius: radius.sheet },
  content: { paddingHorizontal: space.lg },
  title: { flex: 1 },
  handle: { alignItems: 'center', paddingTop: space.sm },
  grip: { width: 36, height: 4, borderRadius: radius.round },
});
