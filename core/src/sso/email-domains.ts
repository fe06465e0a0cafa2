export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

/** Subdomains do not count, since others may control them. */
export function isInDomains(email: string | null, emailDomains: string[]): boolean {
  return email !== null && emailDomains.includes(getEmailDomain(email));
}
