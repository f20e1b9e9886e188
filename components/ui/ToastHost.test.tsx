import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { InMemoryApi, renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';
import { showToast } from './toasts';
import { BAR_HEIGHT } from './useContentPadding';

function setKeyboardHeight(height: number) {
  const state = { isVisible: height > 0, height };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector(state));
}

async function renderToast() {
  const api = new InMemoryApi();
  api.addItem({ title: 'Soup' });
  await renderApp({ api });
  await act(async () => showToast('info', 'Link queued'));
}

function getToastOffset() {
  return StyleSheet.flatten(screen.getByTestId('toast').props.style).marginBottom;
}

afterEach(() => setKeyboardHeight(0));

test('shows a toast above the tab bar', async () => {
  await renderToast();

  expect(getToastOffset()).toBeGreaterThan(BAR_HEIGHT);
});

test('lowers a toast when a screen without a tab bar opens', async () => {
  await renderToast();

  await pressButton(/^Soup,/);

  expect(getToastOffset()).toBeLessThan(BAR_HEIGHT);
});

test('shows a toast above the keyboard', async () => {
  setKeyboardHeight(300);

  await renderToast();

  expect(getToastOffset()).toBeGreaterThan(300);
});
