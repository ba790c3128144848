import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf } from '../../../domain/occasions/occurrence';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { useScreenSelector } from '../../hooks/useStore';
import { selectComingUp } from '../../store/selectors/people';
import { space } from '../../theme/tokens';
import { keyOf, OccasionRow } from './OccasionRow';

const MOST_SHOWN = 3;

/** Home's renewals and birthdays. It shows nothing while none is near. */
export function ComingUpCard({ now }: { now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = dayOf(now);
  const occasions = useScreenSelector(state => selectComingUp(state, today));
  if (occasions.length === 0) return null;

  return (
    <Card title={t('occasions.title')} style={styles.card}>
      {occasions.slice(0, MOST_SHOWN).map((occasion, index) => (
        <Fragment key={keyOf(occasion)}>
          {index > 0 && <Divider />}
          <OccasionRow occasion={occasion} today={today} />
        </Fragment>
      ))}
      {occasions.length > MOST_SHOWN && (
        <Button
          variant="quiet"
          label={t('occasions.viewAll', { count: occasions.length })}
          onPress={() => navigation.navigate('ComingUp')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.sm },
});
