import ipaddr from 'ipaddr.js';
import { StartupError } from '../startup-error';

export type IsAddressAllowed = (address: string) => boolean;

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Allows public unicast addresses, and those in `allowedRanges`, a comma-separated list in CIDR notation. */
export function createAddressGuard(allowedRanges = ''): IsAddressAllowed {
  const ranges = allowedRanges
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((text) => {
      if (ipaddr.isValidCIDR(text)) return ipaddr.parseCIDR(text);
      throw new StartupError(
        `ALLOWED_PRIVATE_RANGES has "${text}", which is not a range. Write it like 10.0.0.0/8,127.0.0.1/32.`,
      );
    });

  return (text) => {
    // `process` unwraps IPv4-mapped IPv6 addresses such as ::ffff:127.0.0.1.
    const address = ipaddr.process(text);
    const isPublic =
      address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE));
    return isPublic || ranges.some((range) => range[0].kind() === address.kind() && address.match(range));
  };
}
