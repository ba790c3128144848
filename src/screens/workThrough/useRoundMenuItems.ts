import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { newCallRound } from '../../../domain/rounds/callRound';
import { MAX_ROUND_LEADS } from '../../../domain/rounds/progress';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import type { MenuItem } from '../../components/MenuSheet';
import { useSession } from '../../context/session';
import { selectTrueTime } from '../../store/clock';
import { listRound } from '../../store/rounds';

/** The two actions that turn a list or a selection into a round. Both work offline. */
export function useRoundMenuItems(leads: readonly Lead[], onStart?: () => void): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const count = leads.length;
  const isTooLong = count > MAX_ROUND_LEADS;

  const item = (channel: 'call' | 'whatsapp', start: () => void): MenuItem => ({
    icon: ACTIVITY_ICONS[channel],
    title: t(`workThrough.start.${channel}`),
    detail: isTooLong
      ? t('workThrough.start.tooLong', { most: MAX_ROUND_LEADS })
      : t('common.leadCount', { count }),
    disabled: isTooLong,
    onPress() {
      start();
      onStart?.();
    },
  });

  return [
    item('call', () => {
      store.dispatch(listRound.set(newCallRound(leads, selectTrueTime(store.getState()))));
      navigation.navigate('ListRound');
    }),
    item('whatsapp', () =>
      navigation.navigate('ChooseMessage', { leadIds: leads.map(lead => lead.id) }),
    ),
  ];
}
