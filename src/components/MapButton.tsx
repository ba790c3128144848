import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { mapLink } from '../../domain/leads/contactLinks';
import { useServices } from '../context/services';
import { IconButton } from './IconButton';
import { showToast } from './Toasts';

export function MapButton({ place }: { place: string }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <IconButton
      bare
      icon={Navigation}
      color="accent"
      label={t('leadDetail.openInMaps', { place })}
      onPress={() =>
        links.open(mapLink(place)).catch(() => showToast(t('leadDetail.noApp.map'), 'danger'))
      }
    />
  );
}
