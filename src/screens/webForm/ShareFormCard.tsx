import Code from 'lucide-react-native/icons/code';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { embedSnippet, formAddress, type WebForm } from '../../../domain/webForm/webForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useServices } from '../../context/services';
import { useToastedAction } from '../../hooks/useAction';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function ShareFormCard({ form }: { form: WebForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebase, sharing, links } = useServices();
  const address = formAddress(firebase.functionsUrl, form);
  const share = useToastedAction((text: string) => sharing.shareText(text));
  const open = useToastedAction(() => links.open(address));

  return (
    <Card title={t('webForm.link')}>
      <View style={[styles.address, { backgroundColor: colors.inset }]}>
        <Text selectable variant="caption" color="muted">
          {address}
        </Text>
      </View>
      <Row wrap>
        <Button
          grow
          icon={Share2}
          label={t('webForm.shareLink')}
          onPress={() => share.run(address)}
        />
        <Button
          grow
          variant="secondary"
          icon={ExternalLink}
          label={t('webForm.open')}
          onPress={open.run}
        />
      </Row>
      <Divider />
      <ListRow
        icon={Code}
        title={t('webForm.shareEmbed')}
        detail={t('webForm.embedHint')}
        onPress={() => share.run(embedSnippet(firebase.functionsUrl, form))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { padding: space.md, borderRadius: radius.control },
});
