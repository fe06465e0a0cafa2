const DICTIONARY_BYTES = 8 * 1024;

/**
 * A binary socket message is raw DEFLATE, whose preset dictionary is this part of the previous binary
 * message's text. React Native on iOS has no permessage-deflate, which would do the same.
 */
export function getNextDictionary(text: Uint8Array): Uint8Array {
  // A copy, so that it does not keep the whole message in memory.
  return Uint8Array.from(text.subarray(-DICTIONARY_BYTES));
}
