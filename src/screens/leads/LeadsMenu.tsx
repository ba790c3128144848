import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { LeadQuery } from '../../store/selectors/views';

interface Props {
  query: LeadQuery;
  canSelect: boolean;
  onSelect(): void;
}

export function LeadsMenu({ query, canSelect, onSelect }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('common.tabs.Leads')}
          onClose={() => setIsOpen(false)}
          items={[
            canSelect && {
              icon: ListChecks,
              title: t('leads.menu.select'),
              detail: t('leads.menu.selectHint'),
              onPress: onSelect,
            },
            {
              icon: FileUp,
              title: t('leads.menu.import'),
              onPress: () => navigation.navigate('Import'),
            },
            {
              icon: FileDown,
              title: t('leads.menu.export'),
              onPress: () => navigation.navigate('Export', { query }),
            },
          ]}
        />
      )}
    </>
  );
}
