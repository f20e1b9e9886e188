import type { LookupAddress } from 'node:dns';
import { lookup as lookupDns } from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { ProcessingError } from '../processingError.js';

/** IANA allocates public IPv6 addresses from this block only. */
const GLOBAL_UNICAST_CIDR = ipaddr.IPv6.parseCIDR('2000::/3');

interface FetchPolicyOptions {
  /** Origins, such as `http://127.0.0.1:4010`, whose host and port may have any address. */
  allowedOrigins?: string[];
  /** Replaces the system's DNS resolver. */
  lookup?: (hostname: string) => Promise<LookupAddress[]>;
}

export interface FetchPolicy {
  /**
   * Returns the address to connect to. The caller must connect to it and not resolve `hostname`
   * again. Throws `blocked_address` unless every address of `hostname` is public.
   */
  resolveAddress(hostname: string, port: number): Promise<LookupAddress>;
}

/** Every IPv6 form that embeds an IPv4 address (mapped, NAT64, 6to4, Teredo) is not public. */
export function isPublicAddress(address: string): boolean {
  if (!isIP(address) || !ipaddr.isValid(address)) return false;
  const parsed = ipaddr.parse(address);
  const isAllocated = parsed.kind() === 'ipv4' || parsed.match(GLOBAL_UNICAST_CIDR);
  return isAllocated && parsed.range() === 'unicast';
}

export function getPort({ protocol, port }: Pick<URL, 'protocol' | 'port'>): number {
  return Number(port) || (protocol === 'https:' ? 443 : 80);
}

function normalizeHostname(hostname: string): string {
  return hostname.replace(/^\[(.*)\]$/, '$1').toLowerCase();
}

export function createFetchPolicy({
  allowedOrigins = [],
  lookup = (hostname) => lookupDns(hostname, { all: true }),
}: FetchPolicyOptions = {}): FetchPolicy {
  const allowedUrls = allowedOrigins.map((origin) => new URL(origin));

  async function listAddresses(hostname: string): Promise<LookupAddress[]> {
    const family = isIP(hostname);
    if (family) return [{ address: hostname, family }];
    try {
      return await lookup(hostname);
    } catch (cause) {
      throw new ProcessingError('fetch_failed', `DNS lookup of ${hostname} failed`, { cause });
    }
  }

  return {
    async resolveAddress(rawHostname, port) {
      const hostname = normalizeHostname(rawHostname);
      const addresses = await listAddresses(hostname);
      const isAllowedOrigin = allowedUrls.some(
        (url) => normalizeHostname(url.hostname) === hostname && getPort(url) === port,
      );
      if (!isAllowedOrigin && !addresses.every(({ address }) => isPublicAddress(address))) {
        throw new ProcessingError('blocked_address', `Host ${hostname} has a non-public address`);
      }
      // IPv4 is preferred because many servers have no IPv6 route.
      const address = addresses.find(({ family }) => family === 4) ?? addresses[0];
      if (!address) throw new ProcessingError('fetch_failed', `Host ${hostname} has no address`);
      return address;
    },
  };
}
