import ipaddr from 'ipaddr.js';

/**
 * Returns the client's IPv4 address or its IPv6 /64 network, which one subscriber controls.
 * Each trusted proxy appends one entry to `X-Forwarded-For`; earlier entries are the client's claim.
 */
export function getClientNetwork(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  const addresses = [...(forwardedFor?.split(',') ?? []), socketAddress];
  const clientAddress = addresses
    .slice(-1 - trustedProxyCount)
    .map(address => address.trim())
    .find(address => ipaddr.isValid(address));
  if (clientAddress === undefined) return socketAddress;
  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
