import { device } from '../dev/testing/device';
import { renderAppHook } from '../dev/testing/startApp';
import { useIsOnline } from './useConnectivity';

test("follows the phone's connection", async () => {
  const { result } = await renderAppHook(useIsOnline);
  await device.setOnline(false);
  expect(result.current).toBe(false);
});

test('reads the connection again on return from the background', async () => {
  const { result } = await renderAppHook(useIsOnline);
  await device.setAppState('background');
  await device.setOnline(false);
  device.isOnline = true;

  await device.setAppState('active');

  expect(result.current).toBe(true);
});
