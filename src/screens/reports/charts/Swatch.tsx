import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme/tokens';

/** A chart's colour, in its legend. */
export function Swatch({ color }: { color: string | undefined }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: space.md, height: space.md, borderRadius: radius.round },
});
