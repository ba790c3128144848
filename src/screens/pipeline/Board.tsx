import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { BoardColumn } from '../../../domain/leads/board';
import type { Lead } from '../../../domain/model/lead';
import { useTeam } from '../../context/team';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BOARD_GUTTER, COLUMN_GAP, COLUMN_PITCH, COLUMN_WIDTH } from './boardGeometry';
import { DealCard, type DealCardProps } from './DealCard';
import { StageColumn } from './StageColumn';
import { useBoardDrag } from './useBoardDrag';

interface Props extends Pick<DealCardProps, 'onMove'> {
  columns: readonly BoardColumn[];
  onDrop(lead: Lead, stageId: string): void;
}

export function Board({ columns, onDrop, ...card }: Props) {
  const { colors } = useTheme();
  const { drag, lifted, boardRef, scrollerRef, onScroll, liftedStyle, targetStyle } = useBoardDrag(
    useTeam().stages,
    onDrop,
  );
  const highlight = { borderColor: colors.accent, backgroundColor: colors.accentWash };

  return (
    <View ref={boardRef} collapsable={false} style={styles.board}>
      <Animated.ScrollView
        ref={scrollerRef}
        horizontal
        onScroll={onScroll}
        scrollEnabled={lifted === null}
        snapToInterval={COLUMN_PITCH}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {columns.map(column => (
          <StageColumn
            {...card}
            key={column.stage.id}
            column={column}
            drag={drag}
            liftedId={lifted?.id}
          />
        ))}
        {lifted && <Animated.View style={[styles.target, highlight, targetStyle]} />}
      </Animated.ScrollView>
      {lifted && (
        <Animated.View aria-hidden testID="lifted-card" style={[styles.lifted, liftedStyle]}>
          <DealCard {...card} lead={lifted} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_GUTTER, paddingBottom: space.md },
  target: {
    position: 'absolute',
    top: 0,
    bottom: space.md,
    left: BOARD_GUTTER,
    width: COLUMN_WIDTH,
    borderWidth: 2,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: COLUMN_WIDTH - 2 * space.sm,
    borderRadius: radius.row,
    boxShadow: '0 8px 20px rgba(0,0,0,0.3)',
    pointerEvents: 'none',
  },
});
