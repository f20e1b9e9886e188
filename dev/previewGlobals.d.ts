import type { Billing } from '../services/billing';
import type { ShareHandler } from '../services/shareReceiver';

/** How browser tests control the preview. */
declare global {
  interface Window {
    /** Set before the page loads, to use a server on another port. */
    previewApiUrl?: string;
    /** Set before the page loads, to replace methods of the fake billing. */
    previewBilling?: Partial<Billing>;
    /** Delivers a share as the system share sheet would. Defined once the app has mounted. */
    injectShare?: ShareHandler;
  }
}
