import type { lookup, LookupAddress } from 'node:dns';
import { Agent } from 'node:http';
import type { LookupFunction } from 'node:net';
import { RequestError, Server, type ConnectionStats } from 'proxy-chain';
import type { FetchPolicy } from '../../download/fetchPolicy.js';
import { ProcessingError } from '../../processingError.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface FilteringProxy {
  url: string;
  /** The policy's error for the first request that it blocked. */
  getBlockedError(): ProcessingError | undefined;
  /** The number of bytes sent to the proxy's clients so far. */
  countResponseBytes(): number;
  close(): Promise<void>;
}

/** Starts an HTTP proxy on loopback that connects only to the addresses that `policy` returns. */
export async function startFilteringProxy(policy: FetchPolicy): Promise<FilteringProxy> {
  let blockedError: ProcessingError | undefined;
  let closedConnectionByteCount = 0;

  const server = new Server({
    host: LOOPBACK_ADDRESS,
    port: 0,
    async prepareRequestFunction({ hostname, port }) {
      try {
        const address = await policy.resolveAddress(hostname, port);
        // A shared agent could reuse a connection to an address that this policy did not return.
        return { dnsLookup: createPinnedLookup(address), httpAgent: new Agent() };
      } catch (error) {
        if (!(error instanceof ProcessingError)) throw error;
        const isBlocked = error.code === 'blocked_address';
        if (isBlocked) blockedError ??= error;
        throw new RequestError(error.message, isBlocked ? 403 : 502);
      }
    },
  });
  server.on('connectionClosed', ({ stats }: { stats: ConnectionStats }) => {
    closedConnectionByteCount += stats.srcTxBytes;
  });
  await server.listen();

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.port}`,
    getBlockedError: () => blockedError,
    countResponseBytes: () =>
      server
        .getConnectionIds()
        .map((connectionId) => server.getConnectionStats(connectionId)?.srcTxBytes ?? 0)
        .reduce((total, byteCount) => total + byteCount, closedConnectionByteCount),
    close: () => server.close(true),
  };
}

function createPinnedLookup({ address, family }: LookupAddress): typeof lookup {
  const pinnedLookup: LookupFunction = (_hostname, options, callback) => {
    // Like `dns.lookup`, it calls back asynchronously, after error listeners have been attached.
    setImmediate(() => callback(null, options.all ? [{ address, family }] : address, family));
  };
  // proxy-chain declares every overload of `dns.lookup`, but only passes the function to `net`.
  return pinnedLookup as typeof lookup;
}
