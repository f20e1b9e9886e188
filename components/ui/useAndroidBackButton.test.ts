import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBackButton } from './useAndroidBackButton';

const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** Returns whether a handler consumed the press. The handler added last is asked first. */
function pressBackButton() {
  return [...handlers]
    .reverse()
    .some((handler) => handler({ type: 'hardwareBackPress', timeStamp: 0 }));
}

test('leaves the press to the navigator while disabled', () => {
  renderHook(() => useAndroidBackButton(jest.fn(), false));

  expect(pressBackButton()).toBe(false);
});

test('keeps the newer handler first when the older one renders again', () => {
  const closedNames: string[] = [];
  const sheet = renderHook(() => useAndroidBackButton(() => closedNames.push('sheet')));
  renderHook(() => useAndroidBackButton(() => closedNames.push('dialog')));

  sheet.rerender(undefined);
  pressBackButton();

  expect(closedNames).toEqual(['dialog']);
});
