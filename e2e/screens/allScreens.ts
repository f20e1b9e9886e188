import { ASK_SCREENS } from './ask';
import { FOLDER_SCREENS } from './folders';
import { ITEM_SCREENS } from './item';
import { JOIN_SCREENS } from './join';
import { LIBRARY_SCREENS } from './library';
import type { Screens } from './screen';
import { SETTINGS_SCREENS } from './settings';
import { SHARE_SCREENS } from './share';
import { SIGN_IN_SCREENS } from './signIn';

export const ALL_SCREENS: Screens = {
  ...SIGN_IN_SCREENS,
  ...SHARE_SCREENS,
  ...LIBRARY_SCREENS,
  ...ITEM_SCREENS,
  ...ASK_SCREENS,
  ...FOLDER_SCREENS,
  ...JOIN_SCREENS,
  ...SETTINGS_SCREENS,
};
