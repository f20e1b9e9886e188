import { fetch } from 'expo/fetch';

import type { Transport } from './httpClient';

export function createNetworkTransport(baseUrl: string): Transport {
  return {
    baseUrl: baseUrl.replace(/\/+$/, ''),
    adapter: 'xhr',
    fetch: (url, request) => fetch(url, request),
  };
}
