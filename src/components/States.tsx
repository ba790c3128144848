import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { tint, type Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.picture, { backgroundColor: tint(colors[tone]) }]}>
        <Icon icon={icon} color={tone} size={28} />
      </View>
      <Text variant="cardTitle" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={styles.centred}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state} aria-busy>
      <ActivityIndicator size="large" color={colors.accent} />
      <Text color="muted" style={styles.centred}>
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={t('common.loadFailed')} message={message}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="muted"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  picture: {
    width: 60,
    height: 60,
    borderRadius: radius.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centred: { textAlign: 'center' },
});
