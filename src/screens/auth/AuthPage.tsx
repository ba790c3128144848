import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { displayName } from '../../../app.json';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useToastedAction } from '../../hooks/useAction';
import { useOpenPrivacyNotice } from '../../hooks/useOpenPrivacyNotice';
import { radius, size, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Keeps what follows the focused field, a checklist or a button, above the keyboard. */
const KEYBOARD_CLEARANCE = 3 * size.field;
const WATERMARK_SIZE = 240;

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of every signed-out screen: a panel that overlaps the brand's gradient. */
export function AuthPage({ title, subtitle, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const surface = { backgroundColor: colors.page, paddingBottom: bottom + space.sm };

  return (
    <Column grow>
      <StatusBar barStyle="light-content" />
      <Gradient />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.safeArea}>
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Hero />
          <Column gap="md" style={[styles.panel, surface]}>
            <Column>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text color="muted">{subtitle}</Text>
            </Column>
            {children}
            <Button
              variant="quiet"
              label={t('common.privacyNotice')}
              onPress={openPrivacyNotice}
              style={styles.privacy}
            />
          </Column>
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </Column>
  );
}

function Hero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const { language, setPreference } = usePreferences();
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  const switchLanguage = useToastedAction(() => setPreference('language', otherLanguage));

  return (
    <Column gap="md" style={styles.hero}>
      <View style={styles.watermark}>
        <Mark size={WATERMARK_SIZE} color="onGradient" />
      </View>
      <Row>
        {isFirst ? (
          <Mark size={size.target} color="onGradient" />
        ) : (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Text variant="title" color="onGradient" allowFontScaling={false} style={styles.name}>
          {displayName}
        </Text>
        <Chip
          icon={Languages}
          label={t(`common.languages.${otherLanguage}`)}
          onPress={switchLanguage.run}
        />
      </Row>
      <Text variant="header" color="onGradient">
        {t('auth.slogan')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    overflow: 'hidden',
    paddingTop: space.lg,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xl + radius.sheet,
  },
  watermark: { position: 'absolute', top: 0, right: -space.xxxl, opacity: 0.08 },
  name: { flex: 1 },
  panel: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    padding: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  privacy: { alignSelf: 'center', marginTop: 'auto' },
});
