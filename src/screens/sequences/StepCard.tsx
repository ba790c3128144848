import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WhatsAppTemplate } from '../../../domain/integrations/whatsAppTemplate';
import { CHANNELS } from '../../../domain/sequences/sequence';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { Segmented } from '../../components/Segmented';
import { TemplateField } from '../../components/TemplateField';
import { FormTextField } from '../../components/TextField';
import type { Remote } from '../../hooks/useRemote';
import type { SequenceForm } from './useSequenceForm';
import { WhatsAppFields } from './WhatsAppFields';

interface Props {
  control: SequenceForm['control'];
  index: number;
  whatsApp: Remote<{ templates: WhatsAppTemplate[] | null }>;
  onMoveUp?(): void;
  onRemove?(): void;
}

export function StepCard({ control, index, whatsApp, onMoveUp, onRemove }: Props) {
  const { t } = useTranslation();
  const { field: channel } = useController({ control, name: `steps.${index}.channel` });
  const isEmail = channel.value === 'email';
  const number = index + 1;

  const actions = (
    <Row gap="xs">
      {onMoveUp && (
        <IconButton
          bare
          icon={ArrowUp}
          label={t('sequences.step.moveUp', { number })}
          onPress={onMoveUp}
        />
      )}
      {onRemove && (
        <IconButton
          bare
          icon={X}
          label={t('sequences.step.remove', { number })}
          onPress={onRemove}
        />
      )}
    </Row>
  );

  return (
    <Card
      icon={isEmail ? Mail : MessageCircle}
      title={t('sequences.step.title', { number })}
      action={actions}
    >
      <Segmented
        options={CHANNELS.map(value => ({ value, label: t(`sequences.channels.${value}`) }))}
        value={channel.value}
        onChange={channel.onChange}
      />
      <FormTextField
        control={control}
        name={`steps.${index}.delayDays`}
        label={t(index === 0 ? 'sequences.step.firstDelay' : 'sequences.step.delay')}
        hint={t('sequences.step.delayHint')}
        inputMode="numeric"
      />
      {isEmail ? (
        <>
          <TemplateField
            control={control}
            name={`steps.${index}.subject`}
            label={t('sequences.step.subject')}
          />
          <TemplateField
            multiline
            control={control}
            name={`steps.${index}.body`}
            label={t('sequences.step.body')}
          />
        </>
      ) : (
        <RemoteView remote={whatsApp}>
          {({ templates }) => (
            <WhatsAppFields control={control} index={index} templates={templates} />
          )}
        </RemoteView>
      )}
    </Card>
  );
}
