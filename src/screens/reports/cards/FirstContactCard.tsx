import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { ContactSpeed } from '../../../../domain/reports/firstContact';
import { DAY, HOUR, MINUTE } from '../../../../domain/time';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNames } from '../../../hooks/useNames';
import { FigureRow } from './FigureRow';
import { ShortList } from './ShortList';

export function FirstContactCard({ speeds }: { speeds: ContactSpeed[] }) {
  const { t } = useTranslation();
  return (
    <Card icon={Timer} title={t('reports.firstContact.title')}>
      {speeds.length > 0 && <Text color="muted">{t('reports.firstContact.about')}</Text>}
      <ShortList items={speeds} emptyText={t('reports.firstContact.none')}>
        {speed => <SpeedRow key={speed.ownerId} speed={speed} />}
      </ShortList>
    </Card>
  );
}

function SpeedRow({ speed }: { speed: ContactSpeed }) {
  const { t } = useTranslation();
  const { span } = useFormat();
  const { ownerId, medianWait, contacted, waiting } = speed;
  const names = useNames();

  /** Hours keep their minutes, or most of a team would show the same figure. */
  function inWords(wait: number) {
    const hasMinutesOver = wait > HOUR && wait < DAY && wait % HOUR >= MINUTE;
    return hasMinutesOver ? `${span(wait)} ${span(wait % HOUR)}` : span(wait);
  }

  return (
    <FigureRow
      title={names.member(ownerId)}
      detail={t('reports.firstContact.counts', { contacted, waiting })}
      figure={medianWait === null ? '–' : inWords(medianWait)}
    />
  );
}
