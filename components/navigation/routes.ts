import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TextSectionField } from '../items/textSections';

export type TabParamList = {
  Library: { query: string } | undefined;
  Ask: undefined;
  Folders: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { itemId: string };
  Reader: { itemId: string; field: TextSectionField };
  FolderDetail: { folderId: string };
  AddSaves: { folderId: string };
  JoinFolder: { code: string } | undefined;
  Plan: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends StackParamList {}
  }
}
