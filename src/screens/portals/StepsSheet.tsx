import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { AddressSettings, IssuedKey } from '../../../domain/portals/calls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { ShareableValue } from '../integrations/ShareableValue';

export interface Steps {
  address: AddressSettings;
  /** Only just after it was made. */
  issued?: IssuedKey;
}

/** How to connect a portal, in words that can be forwarded to whoever has to do it. */
export function StepsSheet({ address, issued, onClose }: Steps & { onClose(): void }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useTeam().workspace.name;
  const { name, kind } = address;
  const steps = t(`portals.steps.${kind}`);
  const forward = useToastedAction((url: string) =>
    sharing.shareText(t('portals.forwarded', { business, name, steps, url })),
  );

  return (
    <Sheet
      holdsInput={issued !== undefined}
      title={t('portals.connect', { name })}
      onClose={onClose}
    >
      <Banner
        tone={issued ? 'warning' : 'info'}
        text={t(issued ? 'portals.shownOnce' : 'portals.notShown')}
      />
      {issued && <ShareableValue label={t('portals.url')} value={issued.url} />}
      {steps.split('\n').map(step => (
        <Text key={step}>{step}</Text>
      ))}
      {issued && (
        <Button
          icon={Share2}
          label={t('portals.forward')}
          onPress={() => forward.run(issued.url)}
        />
      )}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
