import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { mayExport } from '../../../domain/team/audit';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useTeam } from '../../context/team';
import type { LeadQuery } from '../../store/selectors/views';
import { useRoundMenuItems } from '../workThrough/useRoundMenuItems';

interface Props {
  query: LeadQuery;
  /** Those that the query finds. */
  leads: readonly Lead[];
  onSelect(): void;
}

export function LeadsMenu(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Menu {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Menu({ query, leads, onSelect, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, workspace } = useTeam();
  const roundItems = useRoundMenuItems(leads);
  const select = {
    icon: ListChecks,
    title: t('leads.menu.select'),
    detail: t('leads.menu.selectHint'),
    onPress: onSelect,
  };

  return (
    <MenuSheet
      title={t('common.tabs.Leads')}
      onClose={onClose}
      items={[
        ...(leads.length > 0 ? [...roundItems, select] : []),
        {
          icon: FileUp,
          title: t('leads.menu.import'),
          onPress: () => navigation.navigate('Import'),
        },
        mayExport(me, workspace) && {
          icon: FileDown,
          title: t('leads.menu.export'),
          onPress: () => navigation.navigate('Export', { query }),
        },
      ]}
    />
  );
}
