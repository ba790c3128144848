import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callProgress } from '../../../domain/rounds/callRound';
import { messageProgress } from '../../../domain/rounds/messageRound';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useSession } from '../../context/session';
import { useScreenSelector } from '../../hooks/useStore';
import { listRound, messageRound } from '../../store/rounds';
import { useLeadsWithIds } from './useLeadsWithIds';

const ROUNDS = {
  call: { screen: 'ListRound', kept: listRound },
  whatsapp: { screen: 'MessageRound', kept: messageRound },
} as const;

/** The way back into a round that was left part of the way through. */
export function UnfinishedRounds() {
  const calls = useScreenSelector(listRound.select);
  const messages = useScreenSelector(messageRound.select);
  const toCall = useLeadsWithIds(calls?.leadIds);
  const toMessage = useLeadsWithIds(messages?.leadIds);
  const callsLeft = calls && callProgress(calls, { leads: toCall, toCall, inContactId: null });
  const messagesLeft = messages && messageProgress(messages, toMessage);
  return (
    <>
      <Unfinished channel="call" count={callsLeft?.waiting.length} />
      <Unfinished channel="whatsapp" count={messagesLeft?.waiting.length} />
    </>
  );
}

function Unfinished({ channel, count = 0 }: { channel: keyof typeof ROUNDS; count?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const [isEnding, setIsEnding] = useState(false);
  const { screen, kept } = ROUNDS[channel];
  if (count === 0) return null;

  return (
    <Row gap="xs">
      <Column grow>
        <Banner
          icon={ACTIVITY_ICONS[channel]}
          text={t(`workThrough.unfinished.${channel}`, { count })}
          onPress={() => navigation.navigate(screen)}
        />
      </Column>
      <IconButton
        bare
        icon={X}
        label={t('workThrough.unfinished.end')}
        onPress={() => setIsEnding(true)}
      />
      {isEnding && (
        <ConfirmSheet
          title={t('workThrough.unfinished.endTitle')}
          message={t('workThrough.unfinished.endMessage', { count })}
          confirmLabel={t('workThrough.unfinished.end')}
          onConfirm={() => {
            store.dispatch(kept.set(null));
          }}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Row>
  );
}
