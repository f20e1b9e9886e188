import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

export function useOpenItem(): (itemId: string) => void {
  const navigation = useNavigation();

  return useCallback(
    (itemId) => {
      Keyboard.dismiss();
      navigation.navigate('ItemDetail', { itemId });
    },
    [navigation],
  );
}
