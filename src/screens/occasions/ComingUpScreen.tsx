import { FlashList } from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf } from '../../../domain/occasions/occurrence';
import { Card } from '../../components/Card';
import { ListGap } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectComingUp } from '../../store/selectors/people';
import { space } from '../../theme/tokens';
import { keyOf, OccasionRow } from './OccasionRow';

export function ComingUpScreen() {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const occasions = useScreenSelector(state => selectComingUp(state, today));

  return (
    <Screen
      title={t('occasions.title')}
      subtitle={t('occasions.count', { count: occasions.length })}
    >
      <FlashList
        data={occasions}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            title={t('occasions.none')}
            message={t('occasions.noneHint')}
          />
        }
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <OccasionRow occasion={item} today={today} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  card: { paddingVertical: space.sm },
});
