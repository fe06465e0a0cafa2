const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const ENTRA_HOST = /^(login\.microsoftonline\.\w+|login\.windows\.net|sts\.windows\.net)$/;
const ENTRA_TENANT_PATH = /^\/[\da-f-]{36}(\/|$)/i;

/** Plain HTTP would expose the client secret and tokens, unless it stays on the machine. */
export function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

export const isEntraIssuer = (issuer: string): boolean => ENTRA_HOST.test(new URL(issuer).hostname);

export const isGoogleIssuer = (issuer: string): boolean => new URL(issuer).hostname === 'accounts.google.com';

/** Why the URL `issuer` is not acceptable, or null. */
export function findIssuerFault(issuer: string): string | null {
  const { username, pathname, search, hash } = new URL(issuer);
  if (!isSecureUrl(issuer)) return 'The address must start with https://';
  // Given a discovery document's own address, openid-client does not check the issuer in it.
  if (username || search || hash || pathname.includes('/.well-known/'))
    return 'Enter the issuer alone, without /.well-known/… or parameters';
  if (isEntraIssuer(issuer) && !ENTRA_TENANT_PATH.test(pathname))
    return 'Enter the address with your tenant ID. A shared one such as /common lets in any tenant';
  return null;
}
