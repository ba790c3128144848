import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Palette, type Tone } from '../theme/palettes';
import { radius, size as sizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** Import each from `lucide-react-native/icons/<name>`. The whole set adds 2 MB. */
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
}

/** Memoised, since an SVG is the costliest part of most controls. */
export const Icon = memo(function IconView({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
}: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});

export function IconTile({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tint(colors[tone]) }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
