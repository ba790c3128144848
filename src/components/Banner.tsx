import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '../theme/palettes';
import { radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole banner a way to another screen. */
  onPress?(): void;
  /** Shown under the text: detail, or buttons. */
  children?: ReactNode;
}

export function Banner({ text, tone = 'info', icon = Info, onPress, children }: Props) {
  const { colors } = useTheme();
  const surface = [styles.banner, { backgroundColor: tint(colors[tone]) }];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <Column grow gap="sm">
        <Text variant="body" color={tone} aria-live="polite">
          {text}
        </Text>
        {children}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={surface}>
      {content}
      <Icon icon={ChevronRight} color={tone} />
    </Touchable>
  ) : (
    <View style={surface}>{content}</View>
  );
}

/** Why an action failed. It shows nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: { error: string | null; onRetry?(): void }) {
  const { t } = useTranslation();
  if (error === null) return null;
  return (
    <Banner tone="danger" icon={CircleAlert} text={error}>
      {onRetry && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  retry: { alignSelf: 'flex-start' },
});
