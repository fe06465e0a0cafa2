import { isolateText } from '@safety/core/text-direction';

/** Keeps a phone number or coordinates in order within right-to-left text, which would reverse their parts. */
export function isolateLeftToRight(text: string): string {
  return isolateText(text, 'ltr');
}
