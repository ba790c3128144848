import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AboveToasts } from './AboveToasts';
import { Column } from './Layout';
import { SyncStrip } from './SyncStrip';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends Omit<TopBarProps, 'isTab'> {
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** For the screen that the sync strip leads to. */
  hidesSyncStrip?: boolean;
  children: ReactNode;
}

/** The frame of every screen after sign-in. Its body neither scrolls nor has padding: it suits a list. */
export function Screen({ footer, hidesSyncStrip, children, ...topBar }: Props) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <Column grow style={[safeArea, { backgroundColor: colors.page }]}>
      <TopBar {...topBar} isTab={isTab} />
      {!hidesSyncStrip && <SyncStrip />}
      <AboveToasts>{children}</AboveToasts>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.hairline }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

/** A Screen whose body is a padded, scrolling column of cards. The focused field stays clear of the keyboard. */
export function ScrollScreen({ footer, children, ...screen }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer && (
    <Column gap="sm" onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </Column>
  );
  return (
    <Screen {...screen} footer={measuredFooter}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * space.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
});
