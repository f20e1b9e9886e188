import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { usePendingInvite } from '../../hooks/useInvites';
import { AskScreen } from '../screens/ask/AskScreen';
import { FoldersScreen } from '../screens/FoldersScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareSheetHost } from '../screens/share/ShareSheetHost';
import { Icon, type IconName } from '../ui/Icon';
import { useToastsAboveTabBar } from '../ui/toastOffset';
import type { StackScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(activeIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? activeIcon : icon} color={color} size={size} />
    ),
  };
}

/** The root of the signed-in app. It stays mounted, so it also opens shares and invite links. */
export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>) {
  const { code: inviteCode, clear: clearInvite } = usePendingInvite();
  useToastsAboveTabBar();

  useEffect(() => {
    if (!inviteCode) return;
    navigation.navigate('JoinFolder', { code: inviteCode });
    clearInvite();
  }, [inviteCode, clearInvite, navigation]);

  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen
          name="Library"
          component={LibraryScreen}
          options={createTabOptions('albums', 'albums-outline')}
        />
        <Tab.Screen
          name="Ask"
          component={AskScreen}
          options={createTabOptions('sparkles', 'sparkles-outline')}
        />
        <Tab.Screen
          name="Folders"
          component={FoldersScreen}
          options={createTabOptions('folder', 'folder-outline')}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions('settings', 'settings-outline')}
        />
      </Tab.Navigator>
      <ShareSheetHost />
    </>
  );
}
