import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius } from '../../theme/tokens';

/** The + of a top bar. Floating over a list, it would cover some row's Call and WhatsApp. */
export const AddLeadButton = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.addLead')}
      onPress={() => navigation.navigate('LeadForm')}
      style={styles.button}
    >
      <Gradient hasText={false} />
      <Icon icon={Plus} color="onGradient" size={24} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
