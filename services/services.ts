import type { Transport } from './api/httpClient';
import type { Billing } from './billing';
import type { FileSharer } from './fileSharer';
import type { IdentityProvider } from './identityProvider';
import type { ShareReceiver } from './shareReceiver';
import type { TokenStore } from './tokenStore';

/** Everything that differs between entry points. Each entry point builds one and passes it in. */
export interface Services {
  transport: Transport;
  identityProvider: IdentityProvider;
  tokenStore: TokenStore;
  billing: Billing;
  shareReceiver: ShareReceiver;
  fileSharer: FileSharer;
}
