import { describe, expect, test } from 'vitest';
import { createFetchPolicy, isPublicAddress } from '../../src/processing/download/fetchPolicy.js';

// The policy opens no connection, and every lookup here is a stub.
const stubLookup =
  (...addresses) =>
  async () =>
    addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 }));

describe('isPublicAddress', () => {
  test.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test.each([
    ['unspecified', '0.0.0.0'],
    ['loopback', '127.8.8.8'],
    ['private', '10.0.0.1'],
    ['private', '172.16.0.1'],
    ['private', '192.168.1.1'],
    ['link-local', '169.254.1.1'],
    ['carrier-grade NAT', '100.64.0.1'],
    ['benchmarking', '198.18.0.1'],
    ['multicast', '224.0.0.1'],
    ['broadcast', '255.255.255.255'],
    ['unspecified', '::'],
    ['loopback', '::1'],
    ['unique local', 'fd12::1'],
    ['link-local', 'fe80::1%eth0'],
    ['site-local', 'fec0::1'],
    ['IPv4-mapped', '::ffff:127.0.0.1'],
    ['IPv4-mapped', '::ffff:a00:1'],
    ['IPv4-compatible', '::7f00:1'],
    ['NAT64', '64:ff9b::a00:1'],
    ['local NAT64', '64:ff9b:1::a00:1'],
    ['6to4', '2002:a00:1::'],
    ['Teredo', '2001:0:a00:1::1'],
    ['malformed', '0x7f.1'],
  ])('rejects the %s address %s', (_range, address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('resolveAddress', () => {
  const blockedError = { code: 'blocked_address', isRetryable: false };

  test('returns the IPv4 address of a dual-stack host', async () => {
    const policy = createFetchPolicy({ lookup: stubLookup('2606:2800::1', '93.184.216.34') });
    expect(await policy.resolveAddress('blog.example', 443)).toEqual({
      address: '93.184.216.34',
      family: 4,
    });
  });

  test('blocks a host when any of its addresses is private', async () => {
    const policy = createFetchPolicy({ lookup: stubLookup('93.184.216.34', '10.0.0.1') });
    await expect(policy.resolveAddress('blog.example', 443)).rejects.toMatchObject(blockedError);
  });

  test.each(['127.0.0.1', '::1', '[::1]'])('blocks the literal %s', async (hostname) => {
    const policy = createFetchPolicy({ lookup: stubLookup('93.184.216.34') });
    await expect(policy.resolveAddress(hostname, 80)).rejects.toMatchObject(blockedError);
  });

  test('allows a listed origin on its own port only', async () => {
    const policy = createFetchPolicy({
      allowedOrigins: ['https://Site.example'],
      lookup: stubLookup('127.0.0.1'),
    });
    expect(await policy.resolveAddress('site.example', 443)).toHaveProperty('address', '127.0.0.1');
    await expect(policy.resolveAddress('site.example', 80)).rejects.toMatchObject(blockedError);
  });

  test('reports a failed lookup as retryable', async () => {
    const policy = createFetchPolicy({ lookup: () => Promise.reject(new Error('ENOTFOUND')) });
    await expect(policy.resolveAddress('blog.example', 443)).rejects.toMatchObject({
      code: 'fetch_failed',
      isRetryable: true,
    });
  });
});
