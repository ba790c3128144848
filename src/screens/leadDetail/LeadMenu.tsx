import { useNavigation } from '@react-navigation/native';
import Mails from 'lucide-react-native/icons/mails';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { canDelete } from '../../../domain/access';
import type { Lead } from '../../../domain/model/lead';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useNames } from '../../hooks/useNames';
import { usePersonMenuItems } from '../people/usePersonMenuItems';
import { EnrolSheet } from '../sequences/EnrolSheet';

export type MenuSheetName = 'menu' | 'reassign' | 'enrol' | 'delete';

interface Props {
  lead: Lead;
  sheet: MenuSheetName;
  setSheet(sheet: MenuSheetName | null): void;
}

/** The More menu, or one of the sheets that it leads to. */
export function LeadMenu({ lead, sheet, setSheet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useSession();
  const { me } = useTeam();
  const names = useNames();
  const close = () => setSheet(null);
  const recipients = useAssigneeOptions();
  const personItems = usePersonMenuItems(lead);
  const leadId = lead.id;

  // Either change can take the lead, and these sheets, off the screen, so a failure goes in a toast.
  const reassign = useToastedAction(async (toOwnerId: string) => {
    if (toOwnerId === lead.ownerId) return;
    await save({ op: 'reassignLead', payload: { leadId, fromOwnerId: lead.ownerId, toOwnerId } });
    showToast(t('leadDetail.reassign.done', { name: names.member(toOwnerId) }));
  });
  const remove = useToastedAction(async () => {
    navigation.goBack();
    await save({ op: 'deleteLead', payload: { leadId } });
    showToast(t('leadDetail.delete.done'));
  });

  return (
    <>
      {sheet === 'menu' && (
        <MenuSheet
          title={lead.name}
          onClose={close}
          items={[
            ...personItems,
            recipients.some(({ value }) => value !== lead.ownerId) && {
              icon: UserRoundPen,
              title: t('leadDetail.reassign.action'),
              onPress: () => setSheet('reassign'),
            },
            { icon: Mails, title: t('leadDetail.enrol'), onPress: () => setSheet('enrol') },
            canDelete(me, lead) && {
              icon: Trash,
              tone: 'danger',
              title: t('leadDetail.delete.action'),
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'reassign' && (
        <OptionSheet
          title={t('leadDetail.reassign.title')}
          options={recipients}
          value={lead.ownerId}
          onPick={reassign.run}
          onClose={close}
        />
      )}
      {sheet === 'enrol' && <EnrolSheet lead={lead} onClose={close} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('leadDetail.delete.title', { name: lead.name })}
          message={t('leadDetail.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={remove.run}
          onClose={close}
        />
      )}
    </>
  );
}
