import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTeam } from '../context/team';
import { useStoreSelector } from '../hooks/useStore';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeadsScreen } from '../screens/leads/LeadsScreen';
import { PipelineScreen } from '../screens/pipeline/PipelineScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CarriedLeadsScreen } from '../screens/sync/CarriedLeadsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { useResumeRound } from '../screens/workThrough/useResumeRound';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: House, screen: HomeScreen },
  { name: 'Leads', icon: Users, screen: LeadsScreen },
  { name: 'Pipeline', icon: SquareKanban, screen: PipelineScreen },
  { name: 'Tasks', icon: ListChecks, screen: TasksScreen },
  { name: 'Settings', icon: Settings, screen: SettingsScreen },
] as const;

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { role } = useTeam().me;
  const isOverLimit = useStoreSelector(state => state.feeds.isOverLimit);
  useResumeRound();
  // Until the member chooses whose leads to carry, every list and figure would be partial.
  if (isOverLimit) return <CarriedLeadsScreen />;
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} navigationKey={role} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = state.index === index;
        const ink = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.accentWash }]}>
              <Icon icon={icon} color={ink} size={22} />
            </View>
            <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
