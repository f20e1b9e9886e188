import { registerApp } from './app/registerApp';
import { readSettings } from './app/settings';
import { createNetworkTransport } from './services/api/transport';
import { unavailableBilling } from './services/billing';
import { systemFileSharer } from './services/fileSharer';
import { createGoogleIdentityProvider } from './services/identityProvider';
import { systemShareReceiver } from './services/shareReceiver';
import { secureTokenStore } from './services/tokenStore';

const { apiUrl, googleClientId } = readSettings();

registerApp({
  transport: createNetworkTransport(apiUrl),
  identityProvider: createGoogleIdentityProvider(googleClientId),
  tokenStore: secureTokenStore,
  billing: unavailableBilling,
  shareReceiver: systemShareReceiver,
  fileSharer: systemFileSharer,
});
