import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useCoverScreen } from './SheetHost';
import { Text } from './Text';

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

  return (
    <Portal>
      <View
        aria-hidden={!isInSight}
        style={[StyleSheet.absoluteFill, styles.layer, !isInSight && styles.away]}
      >
        <BottomSheet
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

function ClosingBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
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
