const OFFSET_BYTES = Uint32Array.BYTES_PER_ELEMENT;

/** Packs `items` into one buffer: a table of `items.length + 1` byte offsets, then the items. */
export function packList(items: Uint8Array[]): Buffer {
  const offsets = Buffer.alloc((items.length + 1) * OFFSET_BYTES);
  let offset = offsets.length;
  for (const [index, item] of items.entries()) {
    offsets.writeUInt32LE(offset, index * OFFSET_BYTES);
    offset += item.length;
  }
  offsets.writeUInt32LE(offset, items.length * OFFSET_BYTES);
  return Buffer.concat([offsets, ...items]);
}

/** A view of one item of a `packList` buffer. */
export function getPackedItem(list: Buffer, index: number): Buffer {
  return list.subarray(
    list.readUInt32LE(index * OFFSET_BYTES),
    list.readUInt32LE((index + 1) * OFFSET_BYTES),
  );
}
