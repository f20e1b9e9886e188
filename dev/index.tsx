import { Platform } from 'react-native';

import { registerApp } from '../app/registerApp';
import { createNetworkTransport } from '../services/api/transport';
import { systemFileSharer } from '../services/fileSharer';
import { systemShareReceiver } from '../services/shareReceiver';
import { secureTokenStore } from '../services/tokenStore';
import { getApiUrl } from './getApiUrl';
import { browserServices } from './standIns/browserServices';
import { createFakeBilling } from './standIns/fakeBilling';
import { TestLoginSheet } from './standIns/TestLoginSheet';
import { testLoginProvider } from './standIns/testLoginProvider';

const phoneServices = {
  tokenStore: secureTokenStore,
  shareReceiver: systemShareReceiver,
  fileSharer: systemFileSharer,
};

registerApp(
  {
    transport: createNetworkTransport(getApiUrl()),
    identityProvider: testLoginProvider,
    billing: { ...createFakeBilling(), ...window.previewBilling },
    ...(Platform.OS === 'web' ? browserServices : phoneServices),
  },
  <TestLoginSheet />,
);
