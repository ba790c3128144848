import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../Services';

export function DatePicker({ mode, initial, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initial}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={onPick}
      onCancel={onCancel}
    />
  );
}
