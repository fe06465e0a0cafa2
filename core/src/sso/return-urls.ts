/** Where the browser hands a sign-in back to the phone. Its scheme is declared in `phone/app.config.ts`. */
export const PHONE_RETURN_URL = 'workforcesafety://sso';

/** The console page that finishes a sign-in. */
export const CONSOLE_RETURN_PATH = '/company-sign-in';
