import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';

/** Many phones still know India's zone by its old name. */
const presentName = (timeZone: string) => timeZone.replace('Asia/Calcutta', 'Asia/Kolkata');

export function TimeZoneRow({
  value,
  onChange,
}: {
  value: string;
  onChange(timeZone: string): void;
}) {
  const { t } = useTranslation();
  const zone = presentName(Intl.DateTimeFormat().resolvedOptions().timeZone);
  return (
    <>
      <ListRow icon={Globe} title={t('notifications.timeZone.title')} detail={presentName(value)} />
      {zone !== presentName(value) && (
        <Button
          variant="secondary"
          label={t('notifications.timeZone.usePhones', { zone })}
          onPress={() => onChange(zone)}
        />
      )}
    </>
  );
}
