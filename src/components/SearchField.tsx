import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      start={
        <View style={styles.glass}>
          <Icon icon={Search} color="muted" />
        </View>
      }
      end={
        value !== '' && (
          <IconButton
            bare
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  glass: { paddingLeft: space.md },
});
