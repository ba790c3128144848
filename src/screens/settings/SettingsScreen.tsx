import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { SignOutSheet } from '../../components/SignOut';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useOpenPrivacyNotice } from '../../hooks/useOpenPrivacyNotice';
import { AppearanceCard } from './AppearanceCard';
import { SECTIONS } from './sections';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const { me, members, workspace } = useTeam();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const sections = SECTIONS.map(({ name, links }) => ({
    name,
    links: links.filter(
      link => link.roles.includes(me.role) && (members.length > 1 || !('needsColleagues' in link)),
    ),
  })).filter(section => section.links.length > 0);

  return (
    <ScrollScreen title={t('common.tabs.Settings')} subtitle={workspace.name}>
      <Card>
        <ListRow
          aria-label={t('settings.profile')}
          start={<Avatar name={me.displayName} />}
          title={me.displayName}
          detail={`${t(`common.roles.${me.role}`)} · ${t('settings.profile')}`}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <AppearanceCard />
      {sections.map(({ name, links }) => (
        <Card key={name} title={t(`settings.sections.${name}`)}>
          {links.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`settings.links.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
      ))}
      <Card>
        <ListRow
          icon={Sparkles}
          title={t('settings.ai.title')}
          badge={<Badge tone="accent" label={t('settings.ai.comingSoon')} />}
        />
        <Text variant="caption" color="muted">
          {t('settings.ai.detail')}
        </Text>
      </Card>
      <Card>
        <ListRow icon={Shield} title={t('common.privacyNotice')} onPress={openPrivacyNotice} />
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('sync.signOut.action')}
          end={null}
          onPress={() => setIsSigningOut(true)}
        />
      </Card>
      <Text variant="caption" color="muted" style={styles.version}>
        {t('settings.version', { version })}
      </Text>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
