import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, fetch } from 'undici';

const LARGEST_REPLY_BYTES = 512 * 1024;
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export class AddressRefused extends Error {
  name = 'AddressRefused';
}

function isAllowed(text, protocol, allowLoopback) {
  const address = ipaddr.process(text);
  if (address.range() === 'loopback') return allowLoopback;
  const isPublic = address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
  return isPublic && protocol === 'https:';
}

const resolveByDns = (hostname) => lookup(hostname, { all: true });

function dialOneOf(addresses, target, done) {
  buildConnector({ autoSelectFamily: true, lookup: (_name, _options, answer) => answer(null, addresses) })(
    target,
    done,
  );
}

/**
 * A fetch for addresses that a user typed: HTTPS to public addresses only, no redirects, small replies.
 * Every request opens its own connection, to the very addresses that were checked, so a name cannot change its answer
 * between the check and the connection.
 */
export function createGuardedFetch({ allowLoopback = false, resolve = resolveByDns, dial = dialOneOf } = {}) {
  async function checkedAddresses({ hostname, protocol }) {
    const addresses = await resolve(hostname.replace(/^\[|\]$/g, ''));
    if (!addresses.every(({ address }) => isAllowed(address, protocol, allowLoopback))) {
      throw new AddressRefused(`${hostname} is not a public HTTPS address`);
    }
    return addresses;
  }

  return async function guardedFetch(url, options) {
    const target = new URL(url);
    if (!['https:', 'http:'].includes(target.protocol)) throw new AddressRefused('Only HTTPS addresses are fetched');
    const addresses = await checkedAddresses(target);
    const dispatcher = new Agent({
      connect: (connection, done) => dial(addresses, connection, done),
    });
    try {
      const response = await fetch(target, { ...options, redirect: 'error', dispatcher });
      return new Response(await boundedBody(response), { status: response.status, headers: [...response.headers] });
    } finally {
      await dispatcher.destroy();
    }
  };
}

// Counted after decompression: a small gzip reply can unpack to any size.
async function boundedBody(response) {
  if (!response.body) return null;
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > LARGEST_REPLY_BYTES) throw new RangeError('The reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
