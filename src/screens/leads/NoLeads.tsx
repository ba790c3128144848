import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeads } from '../../store/selectors/leads';

/** Says why the list is empty: there are no leads, or none passes the search and the filter. */
export function NoLeads({ onShowAll }: { onShowAll(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLeads = useScreenSelector(state => selectLeads(state).length > 0);

  return hasLeads ? (
    <EmptyState
      icon={SearchX}
      title={t('leads.noMatch.title')}
      message={t('leads.noMatch.message')}
    >
      <Button variant="secondary" label={t('leads.noMatch.showAll')} onPress={onShowAll} />
    </EmptyState>
  ) : (
    <EmptyState icon={Users} title={t('leads.none.title')} message={t('leads.none.message')}>
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('leads.menu.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
