/** Where the server serves the console. */
export const CONSOLE_BASE_PATH = '/console';

/** The console page that a password link opens, with the link's token as the URL's fragment. */
export const SET_PASSWORD_PATH = '/set-password';

export const FORGOT_PASSWORD_PATH = '/forgot-password';
