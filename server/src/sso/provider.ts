import { Problem } from '@safety/core/problem';
import { ssoRefusals } from '@safety/core/sso/messages';
import { SECOND_MS } from '@safety/core/time';
import * as oidc from 'openid-client';
import type { Tables } from '../database/tables';
import type { Engine } from '../engine/engine';
import { runWithTimeout } from '../engine/run-with-timeout';
import { OutboundHttp } from '../outbound/outbound-http';
import { findTrustedEmail } from './claims';
import { createGuardedFetch } from './guarded-fetch';
import { isGoogleIssuer, isSecureUrl } from './issuer';
import { CLIENT_SECRET, getRedirectUri, type SsoSettings } from './settings';

/** For all the calls of one step together. It is shorter than a client waits, so the user learns who failed. */
export const PROVIDER_TIMEOUT_MS = 15 * SECOND_MS;

type Attempt = Tables['ssoAttempts'];

export interface ProviderIdentity {
  subject: string;
  email: string | null;
}

/** Prefers the body, because providers disagree on how the header's secret is encoded. */
function createClientAuthentication(clientSecret: string): oidc.ClientAuth {
  return (server, ...request) => {
    const acceptsBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    (acceptsBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(clientSecret)(server, ...request);
  };
}

/** Google does not support `login`. */
function getFreshSignInPrompt(issuer: string): string {
  return isGoogleIssuer(issuer) ? 'select_account' : 'login';
}

/** Holds no token or claim, so it is safe to show and to log. */
function describeFailure(error: unknown): string {
  if (error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError)
    return `It answered "${error.error.slice(0, 50)}"`;
  const { message, cause } = error as Error;
  if (cause instanceof Response) return `The answer was HTTP ${cause.status}, and not the expected JSON`;
  return error instanceof oidc.ClientError && cause instanceof Error ? cause.message : message;
}

function toRefusal(error: unknown): Problem {
  if (error instanceof oidc.AuthorizationResponseError && error.error === 'access_denied')
    return new Problem('invalid_credentials', ssoRefusals.denied);
  if (error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant')
    return new Problem('invalid_credentials', ssoRefusals.expired);
  // The caller relays the authorization response, so an invalid one need not be the provider's fault.
  const isInvalid = error instanceof oidc.ClientError && error.code === 'OAUTH_INVALID_RESPONSE';
  const { providerFailed } = ssoRefusals;
  const detail = `${providerFailed.en} (${describeFailure(error)})`;
  return new Problem(isInvalid ? 'invalid' : 'unavailable', detail, undefined, providerFailed);
}

/** The server's side of OpenID Connect. Nothing is cached, and no session ever depends on a call from here. */
export class ProviderClient {
  readonly #http: OutboundHttp;

  constructor(private readonly engine: Engine) {
    this.#http = new OutboundHttp(engine.settings.ALLOWED_PRIVATE_RANGES);
  }

  /** Resolves to why `issuer` cannot be used, or null. */
  findDiscoveryFault(issuer: string, clientId: string): Promise<string | null> {
    return runWithTimeout(this.engine.clock, PROVIDER_TIMEOUT_MS, (signal) =>
      this.#discover({ issuer, clientId }, oidc.None(), signal),
    ).then(() => null, describeFailure);
  }

  buildAuthorizationUrl(settings: SsoSettings, attempt: Attempt, email: string): Promise<string> {
    return this.#callProvider(settings, (configuration) => {
      const url = oidc.buildAuthorizationUrl(configuration, {
        redirect_uri: getRedirectUri(this.engine, settings),
        scope: 'openid email profile',
        state: attempt.state,
        nonce: attempt.nonce,
        code_challenge: attempt.codeChallenge,
        code_challenge_method: 'S256',
        login_hint: email,
        // Phones and duty desks are shared, and signing out, as at the idle limit, leaves the provider's cookie.
        prompt: getFreshSignInPrompt(settings.issuer),
      });
      return url.href;
    });
  }

  redeemCode(
    settings: SsoSettings,
    attempt: Attempt,
    authorizationResponse: URLSearchParams,
    codeVerifier: string,
  ): Promise<ProviderIdentity> {
    return this.#callProvider(settings, async (configuration) => {
      const callbackUrl = new URL(
        `?${authorizationResponse.toString()}`,
        getRedirectUri(this.engine, settings),
      );
      const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: attempt.state,
        expectedNonce: attempt.nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const idClaims = tokens.claims();
      if (!idClaims) throw new Error('The answer has no ID token');
      const needsUserInfo = idClaims.email === undefined && configuration.serverMetadata().userinfo_endpoint;
      const userInfo = needsUserInfo
        ? await oidc.fetchUserInfo(configuration, tokens.access_token, idClaims.sub)
        : {};
      return { subject: idClaims.sub, email: findTrustedEmail(settings, { ...userInfo, ...idClaims }) };
    });
  }

  close(): Promise<void> {
    return this.#http.close();
  }

  async #discover(
    { issuer, clientId }: Pick<SsoSettings, 'issuer' | 'clientId'>,
    clientAuthentication: oidc.ClientAuth,
    signal: AbortSignal,
  ): Promise<oidc.Configuration> {
    const configuration = await oidc.discovery(new URL(issuer), clientId, undefined, clientAuthentication, {
      [oidc.customFetch]: createGuardedFetch(this.#http, signal),
      // The first leaves the rule on HTTPS to `isSecureUrl`. The second checks the ID token's signature.
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- marked so only to stand out
      execute: [oidc.allowInsecureRequests, oidc.enableNonRepudiationChecks],
    });
    // The browser opens this one, so the guarded fetch never sees it.
    const { authorization_endpoint: signInPage = '' } = configuration.serverMetadata();
    if (!URL.canParse(signInPage) || !isSecureUrl(signInPage))
      throw new Error('The provider names no sign-in page with https');
    return configuration;
  }

  async #callProvider<Result>(
    settings: SsoSettings,
    call: (configuration: oidc.Configuration) => Promise<Result> | Result,
  ): Promise<Result> {
    const { clock, secrets } = this.engine;
    try {
      const secret = secrets.open(CLIENT_SECRET, settings.orgId, settings.sealedClientSecret);
      if (!secret.isReadable) throw new Error('An admin must enter the client secret again');
      return await runWithTimeout(clock, PROVIDER_TIMEOUT_MS, async (signal) =>
        call(await this.#discover(settings, createClientAuthentication(secret.value), signal)),
      );
    } catch (error) {
      throw toRefusal(error);
    }
  }
}
