import * as v from 'valibot';
import { fromPayload } from '../../engine/payload';
import type { Value } from '../../engine/value';
import type { KeyValueStore } from '../../services/services';
import type { Codec, StoredText, TextReader } from './codecs';
import type { PlacedPage } from './draft';
import type { PageAddress } from './storageIndex';
import { readJson, type TextAddress } from './texts';

const itemsSchema = v.pipe(v.array(v.unknown()), v.nonEmpty());

/** Reads pages, and each long text and long value once, however many pages refer to it. */
export class PageReader {
  private readonly longTexts = new Map<number, Promise<string>>();
  private readonly longValues = new Map<string, Value>();

  constructor(private readonly storage: KeyValueStore) {}

  async read(address: PageAddress, codec: Codec<unknown>): Promise<PlacedPage> {
    const [stored, longTexts] = await Promise.all([
      readJson(this.storage, address[0]),
      Promise.all(address.slice(1).map((text) => this.longText(text))),
    ]);
    const text = (kept: StoredText): string => (typeof kept === 'string' ? kept : v.parse(v.string(), longTexts[kept]));
    const reader: TextReader = {
      text,
      value: (kept) => (typeof kept === 'string' ? fromPayload(kept) : this.longValue(text(kept))),
    };
    return { address, longTexts, items: v.parse(itemsSchema, stored).map((item) => codec.decode(item, reader)) };
  }

  private longText(address: TextAddress): Promise<string> {
    const text =
      this.longTexts.get(address[0]) ?? readJson(this.storage, address).then((data) => v.parse(v.string(), data));
    this.longTexts.set(address[0], text);
    return text;
  }

  private longValue(payload: string): Value {
    const value = this.longValues.get(payload) ?? fromPayload(payload);
    this.longValues.set(payload, value);
    return value;
  }
}
