import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSessionStatus } from '../../hooks/useSession';
import { AddSavesScreen } from '../screens/AddSavesScreen';
import { FolderDetailScreen } from '../screens/folderDetail/FolderDetailScreen';
import { ItemDetailScreen } from '../screens/itemDetail/ItemDetailScreen';
import { JoinFolderScreen } from '../screens/JoinFolderScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator() {
  const isSignedIn = useSessionStatus() === 'signedIn';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="FolderDetail" component={FolderDetailScreen} />
          <Stack.Screen name="AddSaves" component={AddSavesScreen} />
          <Stack.Screen name="JoinFolder" component={JoinFolderScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'fade' }} />
      )}
    </Stack.Navigator>
  );
}
