// When SQLite moves a row, a copy of its first 4 KB can stay behind, and no deletion overwrites that.
// So whatever is private in a row is stored behind a page of padding.
export const PADDING_SIZE = 4096;

/** Read it back with `trimStart`. */
export const padText = (text: string) => ' '.repeat(PADDING_SIZE) + text;

export const padBytes = (bytes: Buffer) => ({
  size: bytes.length,
  bytes: Buffer.concat([Buffer.alloc(PADDING_SIZE), bytes]),
});

export const unpadBytes = ({ size, bytes }: { size: number; bytes: Buffer }) =>
  bytes.subarray(-size);
