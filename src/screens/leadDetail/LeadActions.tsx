import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { LeadMenu, type MenuSheetName } from './LeadMenu';

/** The top bar's buttons. They follow the lead only while the menu is open. */
export const LeadActions = memo(function LeadActionsView({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<MenuSheetName | null>(null);
  const lead = useStoreSelector(state => sheet && selectLead(state, leadId));

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('LeadForm', { leadId })}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet && lead && <LeadMenu lead={lead} sheet={sheet} setSheet={setSheet} />}
    </>
  );
});
