import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressOn, CHANNELS, type Channel, type Draft } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import { ACTIVITY_LIMITS } from '../../../domain/model/timeline';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useOpenContactApp } from '../../hooks/useOpenContactApp';
import { space } from '../../theme/tokens';
import { QuickMessageSheet } from '../quickMessages/QuickMessageSheet';
import type { LogContact } from './useLogContact';

/** A visit to another app, which may or may not have reached the lead. */
interface Attempt {
  channel: Channel;
  summary: string;
}

export function ContactButtons({ lead, onLog }: { lead: Lead; onLog: LogContact }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { quickMessages } = useTeam().workspace;
  const openApp = useOpenContactApp(lead);
  const underWay = useRef<Attempt>(null);
  const [finished, setFinished] = useState<Attempt | null>(null);
  const [writingOn, setWritingOn] = useState<Channel | null>(null);

  useEffect(
    () =>
      links.onReturn(() => {
        if (underWay.current) setFinished(underWay.current);
        underWay.current = null;
      }),
    [links],
  );

  async function reachOut(channel: Channel, draft?: Draft) {
    const text = [draft?.subject, draft?.body].filter(Boolean).join('\n');
    underWay.current = { channel, summary: text.slice(0, ACTIVITY_LIMITS.summary) };
    if (!(await openApp(channel, draft))) underWay.current = null;
  }

  function begin(channel: Channel) {
    const hasMessages = quickMessages.some(message => message.channel === channel);
    if (hasMessages && addressOn(channel, lead)) setWritingOn(channel);
    else reachOut(channel);
  }

  return (
    <Row wrap>
      {CHANNELS.map(channel => (
        <Button
          grow
          key={channel}
          variant={channel === 'call' && lead.phone ? 'primary' : 'secondary'}
          icon={ACTIVITY_ICONS[channel]}
          label={t(`leadDetail.types.${channel}`)}
          onPress={() => begin(channel)}
          style={styles.button}
        />
      ))}
      {writingOn && (
        <QuickMessageSheet
          lead={lead}
          channel={writingOn}
          onPick={draft => reachOut(writingOn, draft)}
          onClose={() => setWritingOn(null)}
        />
      )}
      {finished && (
        <ConfirmSheet
          title={t('leadDetail.askToLog.title')}
          message={t(`leadDetail.askToLog.${finished.channel}`, { name: lead.name })}
          confirmLabel={t('leadDetail.askToLog.confirm')}
          cancelLabel={t('leadDetail.askToLog.decline')}
          onConfirm={() => onLog(finished.channel, finished.summary)}
          onClose={() => setFinished(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.sm, gap: space.xs },
});
