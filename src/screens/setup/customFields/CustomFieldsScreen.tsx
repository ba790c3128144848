import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { fieldsInUse, MAX_CUSTOM_FIELDS } from '../../../../domain/model/workspace';
import { AddButton } from '../../../components/AddButton';
import { ScrollScreen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { FieldCard } from './FieldCard';

export function CustomFieldsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useTeam();
  const inUse = fieldsInUse(workspace);
  const removed = workspace.customFields.filter(field => field.removed);

  return (
    <ScrollScreen
      title={t('settings.links.CustomFields')}
      subtitle={t('setup.fields.inUse', { used: inUse.length, max: MAX_CUSTOM_FIELDS })}
      footer={
        <AddButton
          label={t('setup.fields.add')}
          isFull={inUse.length >= MAX_CUSTOM_FIELDS}
          fullText={t('setup.refusals.tooManyFieldsInUse', { max: MAX_CUSTOM_FIELDS })}
          onPress={() => navigation.navigate('CustomFieldForm')}
        />
      }
    >
      {inUse.length === 0 ? (
        <EmptyState
          icon={ListPlus}
          title={t('setup.fields.none')}
          message={t('setup.fields.pitch')}
        />
      ) : (
        <Text color="muted">{t('setup.fields.intro')}</Text>
      )}
      {inUse.map(field => (
        <FieldCard key={field.id} field={field} />
      ))}
      {removed.length > 0 && (
        <Text variant="label" color="muted" role="heading">
          {t('setup.fields.removed')}
        </Text>
      )}
      {removed.map(field => (
        <FieldCard key={field.id} field={field} />
      ))}
    </ScrollScreen>
  );
}
