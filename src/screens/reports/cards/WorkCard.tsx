import { useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../../domain/reports/range';
import { readWork } from '../../../../domain/team/calls';
import { WORK_FIGURES } from '../../../../domain/team/figures';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { RemoteView } from '../../../components/RemoteView';
import { Text } from '../../../components/Text';
import { useBackend } from '../../../hooks/useBackend';
import { useLoaded } from '../../../hooks/useRemote';
import { useIsOnline } from '../../../hooks/useStore';
import { FigureCells } from '../../team/FigureCells';

export function WorkCard({ memberId, range }: { memberId: string; range: DateRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const { from, until } = range;
  const work = useLoaded(
    useCallback(
      () => callServer(backend, readWork, { memberId, range: { from, until } }),
      [backend, memberId, from, until],
    ),
  );

  return (
    <Card icon={PhoneCall} title={t('reports.work.title')}>
      {isOnline || work.data ? (
        <RemoteView remote={work}>
          {counts => (
            <FigureCells
              cells={WORK_FIGURES.map(figure => ({
                label: t(`team.shortFigures.${figure}`),
                spoken: `${t(`team.figures.${figure}`)}: ${counts[figure]}`,
                count: counts[figure],
                onPress: () => navigation.navigate('Entries', { memberId, figure, range }),
              }))}
            />
          )}
        </RemoteView>
      ) : (
        <Text color="muted">{t('reports.work.offline')}</Text>
      )}
    </Card>
  );
}
