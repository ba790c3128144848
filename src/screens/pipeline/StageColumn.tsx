import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardColumn } from '../../../domain/leads/board';
import type { Stage } from '../../../domain/model/workspace';
import { Button } from '../../components/Button';
import { Column, ListGap, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { COLUMN_WIDTH } from './boardGeometry';
import type { DealCardProps } from './DealCard';
import { DraggableCard } from './DraggableCard';
import { StageHeading } from './StageHeading';
import type { Drag } from './useBoardDrag';

interface Props extends Pick<DealCardProps, 'onMove'> {
  column: BoardColumn;
  drag: Drag;
  liftedId: string | undefined;
}

/** A moved card joins at the top, which a list that held its place would leave out of sight. */
const SHOW_ARRIVALS = { disabled: true };

export function StageColumn({ column, liftedId, ...card }: Props) {
  const { colors } = useTheme();
  return (
    <View
      testID={`column-${column.stage.id}`}
      style={[styles.column, { backgroundColor: colors.inset, borderColor: colors.line }]}
    >
      <Row style={styles.heading}>
        <StageHeading column={column} />
      </Row>
      <FlashList
        data={column.leads}
        keyExtractor={lead => lead.id}
        renderItem={({ item }) => (
          <DraggableCard {...card} lead={item} isLifted={item.id === liftedId} />
        )}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={<NoDeals stage={column.stage} />}
        maintainVisibleContentPosition={SHOW_ARRIVALS}
        scrollEnabled={liftedId === undefined}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

function NoDeals({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="xs" style={styles.empty}>
      <Text color="muted">{t('pipeline.emptyStage')}</Text>
      {stage.kind === 'open' && (
        <Button
          variant="quiet"
          icon={Plus}
          label={t('pipeline.addHere')}
          onPress={() => navigation.navigate('LeadForm', { stageId: stage.id })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  heading: { padding: space.md },
  cards: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  empty: { alignItems: 'center', paddingVertical: space.xxl },
});
