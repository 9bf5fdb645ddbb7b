import type { KeyValueStore } from '../../services/services';

/** Android cannot read back a value of over about 1 MB, and a character takes up to three bytes. */
const CHUNK_LENGTH = 200_000;
const CHUNK_PREFIX = 'tapestack/chunk/';
const READ_ATTEMPTS = 3;

/** A stored text, as the numbers of its chunks. */
export type TextAddress = readonly number[];

export const chunkKey = (chunk: number): string => CHUNK_PREFIX + chunk;

export const chunksAmong = (keys: readonly string[]): number[] =>
  keys.filter((key) => key.startsWith(CHUNK_PREFIX)).map((key) => Number(key.slice(CHUNK_PREFIX.length)));

export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

/** A read can fail once and then work, and giving up costs the person data. */
export async function retrying<Result>(read: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await read();
    } catch (error) {
      if (attempt === READ_ATTEMPTS) throw error;
    }
  }
}

/** Each chunk has its own `getItem`, since one bad key fails a whole `multiGet`. */
export async function readJson(storage: KeyValueStore, address: TextAddress): Promise<unknown> {
  const chunks = await Promise.all(address.map((chunk) => retrying(() => storage.getItem(chunkKey(chunk)))));
  if (chunks.includes(null)) throw new Error('A chunk is missing');
  return JSON.parse(chunks.join(''));
}
