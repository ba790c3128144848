import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { QuickMessage } from '../../../domain/model/workspace';
import type { MessageRound } from '../../../domain/rounds/messageRound';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useToastedAction } from '../../hooks/useAction';
import { useStoreSelector } from '../../hooks/useStore';
import { messageRound } from '../../store/rounds';
import { GapsSheet } from '../quickMessages/GapsSheet';
import { MessagePreview } from '../quickMessages/MessagePreview';
import { useFillMessage } from '../quickMessages/useFillMessage';
import { LeadBrief } from './LeadBrief';
import { RoundEnd } from './RoundEnd';
import { RoundStep } from './RoundStep';
import { useMessageRound } from './useMessageRound';

type Steps = ReturnType<typeof useMessageRound>;

export function MessageRoundScreen() {
  const round = useStoreSelector(messageRound.select);
  return round && <Messages round={round} />;
}

function Messages({ round }: { round: MessageRound }) {
  const { t } = useTranslation();
  const steps = useMessageRound(round);
  const { waiting, done: sent, skipped } = steps.progress;
  const [lead, next] = waiting;
  const { message } = round;
  const title = t('workThrough.messages.title');

  if (!lead) {
    return (
      <RoundEnd
        title={title}
        heading={t('workThrough.endOfList')}
        tally={t('workThrough.messages.tally', { sent, skipped })}
        onReturnToSkipped={skipped > 0 ? steps.returnToSkipped : undefined}
      >
        <LastSent steps={steps} />
      </RoundEnd>
    );
  }

  const Footer = steps.isAsking ? AskIfSent : OfferChat;
  return (
    <RoundStep
      title={title}
      progress={steps.progress}
      footer={<Footer key={lead.id} lead={lead} message={message} steps={steps} />}
    >
      <LeadBrief lead={lead} />
      <Card title={message.name}>
        <MessagePreview lead={lead} message={message} />
      </Card>
      {next && <Text color="muted">{t('workThrough.messages.upNext', { name: next.name })}</Text>}
      <LastSent steps={steps} />
    </RoundStep>
  );
}

interface FooterProps {
  lead: Lead;
  message: QuickMessage;
  steps: Steps;
}

function OfferChat({ lead, message, steps }: FooterProps) {
  const { t } = useTranslation();
  const { draft, gaps } = useFillMessage()(message, lead);
  const [isFillingGaps, setIsFillingGaps] = useState(false);
  const open = useToastedAction(steps.openChat);

  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        label={t('workThrough.skip')}
        onPress={() => steps.skip(lead)}
      />
      <Button
        grow
        icon={ACTIVITY_ICONS.whatsapp}
        label={t('workThrough.messages.open')}
        onPress={() => (gaps.length > 0 ? setIsFillingGaps(true) : open.run(lead, draft))}
      />
      {isFillingGaps && (
        <GapsSheet
          lead={lead}
          message={message}
          onDone={filled => {
            setIsFillingGaps(false);
            open.run(lead, filled);
          }}
          onClose={() => setIsFillingGaps(false)}
        />
      )}
    </Row>
  );
}

/** One tap logs this message and opens the next chat, unless the next message has a gap to fill. */
function AskIfSent({ lead, message, steps }: FooterProps) {
  const { t } = useTranslation();
  const fillMessage = useFillMessage();
  const next = steps.progress.waiting[1];
  const filled = next && fillMessage(message, next);
  const nextDraft = filled?.gaps.length === 0 ? filled.draft : undefined;
  const confirm = useToastedAction(async () => {
    await steps.confirmSent(lead);
    if (next && nextDraft) await steps.openChat(next, nextDraft);
  });

  return (
    <>
      <Text variant="cardTitle" aria-live="polite">
        {t('workThrough.messages.didItGo', { name: lead.name })}
      </Text>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('workThrough.messages.notSent')}
          onPress={steps.denySent}
        />
        <Button
          grow
          icon={Check}
          label={t(nextDraft ? 'workThrough.messages.sentAndNext' : 'workThrough.messages.sent')}
          onPress={confirm.run}
        />
      </Row>
    </>
  );
}

function LastSent({ steps: { lastSentTo, undoLastSent } }: { steps: Steps }) {
  const { t } = useTranslation();
  const undo = useToastedAction(undoLastSent);
  if (!lastSentTo) return null;
  return (
    <Row>
      <Icon icon={Check} color="success" />
      <Column grow>
        <Text color="muted">{t('workThrough.messages.sentTo', { name: lastSentTo.name })}</Text>
      </Column>
      <Button variant="quiet" label={t('common.undo')} onPress={undo.run} />
    </Row>
  );
}
