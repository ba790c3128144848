import { StackActions, useNavigation, type RouteProp } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuickMessage } from '../../../domain/model/workspace';
import {
  audienceOf,
  LEFT_OUT_REASONS,
  messageProgress,
  newMessageRound,
} from '../../../domain/rounds/messageRound';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { messageRound } from '../../store/rounds';
import { selectLeads } from '../../store/selectors/leads';
import { MessagePreview } from '../quickMessages/MessagePreview';
import { OwnMessageSheet } from './OwnMessageSheet';
import type { WorkThroughRoutes } from './routes';
import { useLeadsWithIds } from './useLeadsWithIds';

interface Props {
  route: RouteProp<WorkThroughRoutes, 'ChooseMessage'>;
}

/** The start of a message round: who is left out and why, and what the rest will be sent. */
export function ChooseMessageScreen({ route }: Props) {
  const { t } = useTranslation();
  const { quickMessages } = useTeam().workspace;
  const { recipients, leftOut, start } = useAudience(route.params.leadIds);
  const [isWriting, setIsWriting] = useState(false);
  const [first] = recipients;
  const reasons = LEFT_OUT_REASONS.filter(reason => leftOut[reason] > 0).map(reason =>
    t(`workThrough.messages.leftOut.${reason}`, { count: leftOut[reason] }),
  );

  return (
    <ScrollScreen
      title={t('workThrough.messages.choose')}
      subtitle={t('workThrough.messages.recipients', { count: recipients.length })}
    >
      {reasons.length > 0 && (
        <Banner text={t('workThrough.messages.leftOut.list', { reasons: reasons.join(', ') })} />
      )}
      {first ? (
        <>
          {quickMessages
            .filter(message => message.channel === 'whatsapp')
            .map(message => (
              <Card key={message.id} title={message.name} onPress={() => start(message)}>
                <MessagePreview lead={first} message={message} numberOfLines={4} />
              </Card>
            ))}
          <Button
            variant="secondary"
            icon={PenLine}
            label={t('workThrough.messages.writeOwn')}
            onPress={() => setIsWriting(true)}
          />
        </>
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t('workThrough.messages.nobody.title')}
          message={t('workThrough.messages.nobody.message')}
        />
      )}
      {isWriting && <OwnMessageSheet onDone={start} onClose={() => setIsWriting(false)} />}
    </ScrollScreen>
  );
}

function useAudience(leadIds: string[]) {
  const navigation = useNavigation();
  const { store } = useSession();
  const chosen = useLeadsWithIds(leadIds);
  const allLeads = useScreenSelector(selectLeads);
  const audience = useMemo(() => audienceOf(chosen, allLeads), [chosen, allLeads]);
  const last = useStoreSelector(messageRound.select);
  const lastLeads = useLeadsWithIds(last?.leadIds);

  function start(message: QuickMessage) {
    const isUnfinished = last !== null && messageProgress(last, lastLeads).waiting.length > 0;
    const round = newMessageRound(audience.recipients, message, isUnfinished ? last : null);
    store.dispatch(messageRound.set(round));
    navigation.dispatch(StackActions.replace('MessageRound'));
  }
  return { ...audience, start };
}
