import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { joinWorkspace } from '../../../domain/account/calls';
import type { Invitation } from '../../../domain/members/invite';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OwnNameField } from '../../components/OwnNameField';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { phoneTimeZone } from '../../utils/timeZones';

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { language } = usePreferences();
  const { workspaceId, workspaceName, inviterName, role, formerName } = invitation;
  const { control, handleSubmit } = useSchemaForm(joinWorkspace.input, {
    workspaceId,
    displayName: formerName ?? '',
    timeZone: phoneTimeZone(),
    language,
  });
  const join = useAction(handleSubmit(input => callServer(firebase, joinWorkspace, input)));

  return (
    <Card icon={Users} title={workspaceName}>
      <Text color="muted">
        {t('onboarding.invited.by', { inviterName, role: t(`common.roles.${role}`) })}
      </Text>
      <OwnNameField control={control} name="displayName" hint={t('onboarding.invited.nameHint')} />
      <ErrorBanner error={join.error} />
      <Button label={t('onboarding.invited.join')} isBusy={join.isBusy} onPress={join.run} />
    </Card>
  );
}
