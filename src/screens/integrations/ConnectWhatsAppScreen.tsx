import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { connectWhatsApp } from '../../../domain/integrations/calls';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const BLANK = { phoneNumberId: '', businessAccountId: '', accessToken: '', appSecret: '', pin: '' };

const ID = { inputMode: 'numeric' } as const;
const SECRET = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ConnectWhatsAppScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { control, handleSubmit, formState } = useSchemaForm(
    connectWhatsApp.input.required(),
    BLANK,
  );

  const save = useAction(
    handleSubmit(async credentials => {
      await callServer(backend, connectWhatsApp, credentials);
      navigation.goBack();
    }),
  );
  const field = (name: keyof typeof BLANK) => ({
    control,
    name,
    ...t(`integrations.whatsAppForm.${name}`, { returnObjects: true }),
  });

  return (
    <ScrollScreen
      title={t('integrations.services.whatsapp.title')}
      footer={
        <FormFooter
          save={save}
          hasChanges={formState.isDirty}
          label={t('integrations.whatsAppForm.connect')}
        />
      }
    >
      <Banner text={t('integrations.whatsAppForm.introduction')} />
      <Card>
        <FormTextField {...field('phoneNumberId')} {...ID} />
        <FormTextField {...field('businessAccountId')} {...ID} />
        <FormTextField {...field('accessToken')} {...SECRET} />
        <FormTextField {...field('appSecret')} {...SECRET} />
        <FormTextField {...field('pin')} {...ID} {...SECRET} />
      </Card>
    </ScrollScreen>
  );
}
