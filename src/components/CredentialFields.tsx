import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_RULES } from '../../domain/account/credentials';
import { size } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { FormTextField, type FormTextFieldProps } from './TextField';

type Unlabelled<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(props: Unlabelled<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('common.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: Unlabelled<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      autoComplete="current-password"
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <IconButton
          bare
          color="muted"
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

/** A password field whose rules are ticked off as they are met. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const password: string = useWatch({ control: props.control, name: props.name });
  return (
    <Column gap="xs">
      <PasswordField {...props} autoComplete="new-password" />
      {PASSWORD_RULES.map(({ name, pattern }) => (
        <Rule key={name} rule={t(`auth.rules.${name}`)} isMet={pattern.test(password)} />
      ))}
    </Column>
  );
}

function Rule({ rule, isMet }: { rule: string; isMet: boolean }) {
  const { t } = useTranslation();
  const color = isMet ? 'success' : 'muted';
  return (
    <Row accessible aria-label={t(isMet ? 'auth.ruleMet' : 'auth.ruleUnmet', { rule })}>
      <Icon icon={isMet ? CircleCheck : Circle} color={color} size={size.smallIcon} />
      <Text variant="caption" color={color}>
        {rule}
      </Text>
    </Row>
  );
}
