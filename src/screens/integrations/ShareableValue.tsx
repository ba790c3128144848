import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../context/services';
import { useToastedAction } from '../../hooks/useAction';

/** An address or a key that is to be pasted elsewhere. The share sheet can copy it. */
export function ShareableValue({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const share = useToastedAction(() => sharing.shareText(value));
  return (
    <Row>
      <Column grow>
        <Field label={label}>
          <Text selectable>{value}</Text>
        </Field>
      </Column>
      <IconButton icon={Share2} label={t('integrations.share', { label })} onPress={share.run} />
    </Row>
  );
}
