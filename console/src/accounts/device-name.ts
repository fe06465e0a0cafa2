import Bowser from 'bowser';

/** Names this browser in the user's list of signed-in devices. */
export function getDeviceName(): string {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return ['Console', browser.name && `in ${browser.name}`, os.name && `on ${os.name}`]
    .filter(Boolean)
    .join(' ');
}
