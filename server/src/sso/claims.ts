import { emailSchema } from '@safety/core/accounts/commands';
import { isEntraIssuer, isGoogleIssuer } from './issuer';
import type { SsoSettings } from './settings';

export type Claims = Record<string, unknown>;

/**
 * The address by which a first sign-in may find its account, or null. Many providers of a single organization
 * never send `email_verified`, so only a denial refuses.
 */
export function findTrustedEmail(
  { issuer, emailDomains }: Pick<SsoSettings, 'issuer' | 'emailDomains'>,
  claims: Claims,
): string | null {
  const { email, email_verified: verification, hd: workspaceDomain } = claims;
  if (verification === false || verification === 'false') return null;
  // Anyone can open a personal Google account with a company's address. It has no `hd`.
  if (
    isGoogleIssuer(issuer) &&
    !(verification === true && emailDomains.some((domain) => domain === workspaceDomain))
  )
    return null;
  if (!isEntraIssuer(issuer)) return emailSchema.safeParse(email).data ?? null;

  // `xms_edov` says that Entra has verified the domain of `email`. A guest's claims come from another `idp`.
  const { xms_edov: isDomainVerified, idp = claims.iss, preferred_username: loginName } = claims;
  if (idp !== claims.iss && isDomainVerified !== true) return null;
  return emailSchema.safeParse(isDomainVerified === false ? loginName : (email ?? loginName)).data ?? null;
}
