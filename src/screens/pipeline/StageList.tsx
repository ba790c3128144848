import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { BoardColumn } from '../../../domain/leads/board';
import type { Lead } from '../../../domain/model/lead';
import { Icon } from '../../components/Icon';
import { ListGap } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { space } from '../../theme/tokens';
import { DealCard, type DealCardProps } from './DealCard';
import { StageHeading } from './StageHeading';

interface Props extends Pick<DealCardProps, 'onMove'> {
  columns: readonly BoardColumn[];
}

/** The pipeline as one list. A stage folds away at a tap, so that later ones are never far off. */
export function StageList({ columns, ...card }: Props) {
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const rows = useMemo(
    () =>
      columns.flatMap<BoardColumn | Lead>(column =>
        folded[column.stage.id] ? [column] : [column, ...column.leads],
      ),
    [columns, folded],
  );

  function drawHeading(column: BoardColumn) {
    const isFolded = folded[column.stage.id];
    return (
      <Touchable
        aria-expanded={!isFolded}
        onPress={() => setFolded({ ...folded, [column.stage.id]: !isFolded })}
        style={styles.heading}
      >
        <Icon icon={isFolded ? ChevronRight : ChevronDown} color="muted" />
        <StageHeading column={column} />
      </Touchable>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => ('stage' in row ? `stage/${row.stage.id}` : row.id)}
      getItemType={row => ('stage' in row ? 'heading' : 'card')}
      renderItem={({ item }) =>
        'stage' in item ? drawHeading(item) : <DealCard {...card} lead={item} />
      }
      ItemSeparatorComponent={ListGap}
      // Otherwise the list would follow a moved card to its new stage.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
