import { useIsFocused, useNavigation, type RouteProp } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  readMayInvite,
  sendInvites,
  type Position,
  type UnsentInvite,
} from '../../../domain/members/calls';
import { INVITE_DAYS, MAX_INVITES_AT_ONCE, readEmailList } from '../../../domain/members/invite';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PositionFields } from './PositionFields';
import type { MembersRoutes } from './routes';

export function InviteScreen({ route }: { route: RouteProp<MembersRoutes, 'Invite'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const backend = useBackend();
  const [position, setPosition] = useState<Position>(
    route.params?.position ?? { role: 'agent', managerId: null },
  );
  const [leftOver, setLeftOver] = useState<UnsentInvite[]>([]);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(
    z.object({ emails: emailListSchema(t) }),
    { emails: route.params?.email ?? '' },
  );

  const send = useAction(
    handleSubmit(async ({ emails }) => {
      const { unsent } = await callServer(backend, sendInvites, { ...position, emails });
      const count = emails.length - unsent.length;
      if (count > 0) showToast(t('members.invite.sent', { count }));
      if (unsent.length === 0) return navigation.navigate('Members', undefined, { pop: true });
      setValue('emails', unsent.map(({ email }) => email).join('\n'));
      setLeftOver(unsent);
    }),
  );

  return (
    <ScrollScreen
      title={t('members.invite.title')}
      subtitle={t('members.invite.lasts', { days: INVITE_DAYS })}
      footer={
        <FormFooter save={send} label={t('members.invite.send')} hasChanges={formState.isDirty} />
      }
    >
      {isFocused && <ProveFirstBanner />}
      {leftOver.length > 0 && (
        <Banner tone="warning" icon={MailWarning} text={t('members.invite.notSent')}>
          {leftOver.map(({ email, reason }) => (
            <Text key={email}>{t(`members.invite.reasons.${reason}`, { email })}</Text>
          ))}
        </Banner>
      )}
      <Card>
        <FormTextField
          multiline
          control={control}
          name="emails"
          label={t('members.invite.emails')}
          hint={t('members.invite.emailsHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PositionFields value={position} onChange={setPosition} />
      </Card>
    </ScrollScreen>
  );
}

/** Asks each time it is mounted. It is only an early word: sending gives the same refusal. */
function ProveFirstBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const mayInvite = useLoaded(useCallback(() => callServer(backend, readMayInvite, {}), [backend]));

  if (mayInvite.data !== false) return null;
  return (
    <Banner
      tone="warning"
      icon={MailWarning}
      text={t('members.invite.proveFirst')}
      onPress={() => navigation.navigate('ProveAddress')}
    />
  );
}

function emailListSchema(t: TFunction) {
  return z.string().transform((text, context) => {
    const { emails, unreadable } = readEmailList(text);
    if (unreadable.length > 0)
      context.addIssue(t('members.invite.unreadable', { entry: unreadable[0] }));
    if (emails.length === 0) context.addIssue(t('common.required'));
    if (emails.length > MAX_INVITES_AT_ONCE)
      context.addIssue(t('members.invite.tooMany', { max: MAX_INVITES_AT_ONCE }));
    return emails;
  });
}
