/** A browser cannot open the app's own scheme, so the gateway redirects here, with the link as the fragment. */
export const APP_LINK_PATH = '/app-link';
