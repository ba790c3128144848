import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomField } from '../../../../domain/model/workspace';
import { setCustomFieldRemoved } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToastedAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { ItemCard } from '../ItemCard';

const TYPE_ICONS = { text: Type, number: Hash, date: Calendar, choice: List };

export function FieldCard({ field }: { field: CustomField }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const [isRemoving, setIsRemoving] = useState(false);
  const setRemoved = (removed: boolean) =>
    callServer(backend, setCustomFieldRemoved, { id: field.id, removed });
  const bringBack = useToastedAction(() => setRemoved(false));

  function describe() {
    const { type, choices, reminder } = field;
    if (type === 'choice') return t('setup.fields.choiceCount', { count: choices.length });
    if (!reminder) return t(`setup.fields.types.${type}`);
    const when = t('setup.fields.daysBefore', { count: reminder.daysBefore });
    return t(reminder.repeatsYearly ? 'setup.fields.remindsYearly' : 'setup.fields.reminds', {
      when,
    });
  }

  return (
    <ItemCard
      icon={TYPE_ICONS[field.type]}
      title={field.label}
      detail={describe()}
      onPress={() => navigation.navigate('CustomFieldForm', { field })}
      onRemove={field.removed ? undefined : () => setIsRemoving(true)}
    >
      {field.removed && (
        <Button
          variant="quiet"
          label={t('setup.fields.bringBack')}
          aria-label={t('setup.fields.bringBackNamed', { name: field.label })}
          isBusy={bringBack.isBusy}
          onPress={bringBack.run}
        />
      )}
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('setup.removeTitle', { name: field.label })}
          message={t('setup.fields.removeMessage')}
          confirmLabel={t('setup.fields.remove')}
          onConfirm={() => setRemoved(true)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </ItemCard>
  );
}
