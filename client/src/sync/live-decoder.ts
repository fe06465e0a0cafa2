import { getNextDictionary } from '@safety/core/protocol/live-compression';
import { inflateSync, strFromU8 } from 'fflate';

/** Returns the function that turns one socket's messages into text. It must see every message, in order. */
export function createLiveDecoder(): (data: string | Uint8Array) => string {
  let dictionary: Uint8Array | undefined;
  return (data) => {
    if (typeof data === 'string') return data;
    const text = inflateSync(data, { dictionary });
    dictionary = getNextDictionary(text);
    return strFromU8(text);
  };
}
