import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../hooks/useStore';
import { radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** IconButtons, at the right. */
  actions?: ReactNode;
  isTab: boolean;
}

/** The bar never scrolls away, so its text grows less than the rest. */
const MOST_TEXT_GROWTH = 1.3;

export function TopBar({ title, subtitle, actions, isTab }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      {!isTab && navigation.canGoBack() && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column grow>
        <Text
          variant={isTab ? 'title' : 'header'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
      {isTab && <InboxBell />}
    </Row>
  );
}

function InboxBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useStoreSelector(
    state => state.notifications.inbox?.filter(each => each.readAt === null).length ?? 0,
  );
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('common.unreadInbox', { count }) : t('common.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.card }]} />
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + space.xxl,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
