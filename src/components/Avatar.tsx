import { StyleSheet, View } from 'react-native';
import { radius, size } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  const { colors } = useTheme();
  const initials = name
    .split(' ', 2)
    .map(([first = '']) => first)
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.accentWash }]}>
      <Text variant="body" color="accent" allowFontScaling={false} numberOfLines={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
