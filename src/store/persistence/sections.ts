import { lruMemoize } from '@reduxjs/toolkit';
import { append, type Paged } from '../../engine/paged';
import type { CalcState } from '../../engine/state';
import { FRESH_RECORDS, type VariableRecord } from '../records';
import type { RootState } from '../reducer';
import { DEFAULT_PREFERENCES } from '../slices/preferences';
import * as codecs from './codecs';

export const STORED_SLICES = ['calculator', 'records', 'history', 'feed', 'preferences'] as const;

export type StoredState = Pick<RootState, (typeof STORED_SLICES)[number]>;

const VARIABLES_ON_A_PAGE = 20;

/** A part of the state that is read, or lost, as one. */
export interface Section<Item = unknown> {
  readonly codec: codecs.Codec<Item>;
  pagesOf(state: StoredState): Paged<Item>;
}

const section = <Item>(codec: codecs.Codec<Item>, pagesOf: (state: StoredState) => Paged<Item>): Section<Item> => ({
  codec,
  pagesOf,
});

/** Oldest first, so that a new variable changes only the last page. */
const variablePages = lruMemoize((newestFirst: readonly VariableRecord[]): Paged<VariableRecord> => {
  const records = newestFirst.toReversed();
  return Array.from({ length: Math.ceil(records.length / VARIABLES_ON_A_PAGE) }, (_, page) =>
    records.slice(page * VARIABLES_ON_A_PAGE, (page + 1) * VARIABLES_ON_A_PAGE),
  );
});

export const SECTIONS = {
  stack: section(codecs.stackItemCodec, ({ records }) => records.stack),
  slots: section(codecs.slotCodec, ({ records }) => [records.slots]),
  variables: section(codecs.variableCodec, ({ records }) => variablePages(records.variables)),
  history: section(codecs.historyCodec, ({ history }) => history),
  feed: section(codecs.helpLineCodec, ({ feed }) => feed.lines),
  settings: section(codecs.settingsCodec, ({ calculator }) => [[calculator.settings]]),
  preferences: section(codecs.preferencesCodec, ({ preferences }) => [[preferences]]),
  lastInputs: section(codecs.lastInputsCodec, ({ calculator }) => append([], calculator.lastInputs)),
  entry: section(codecs.entryCodec, ({ calculator }) => [[calculator.entry]]),
  workspace: section(codecs.workspaceCodec, ({ calculator: { flags, plot, seed, lastError, menus }, feed }) => [
    [{ flags, plot, seed, lastError, menus, sessionId: feed.sessionId }],
  ]),
};

export type SectionName = keyof typeof SECTIONS;

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export type SectionPages = { readonly [Name in SectionName]: ReturnType<(typeof SECTIONS)[Name]['pagesOf']> };

/** The inverse of the sections' `pagesOf`. A section with no pages starts as in `fresh`. */
export function stateFrom(pages: SectionPages, fresh: CalcState): StoredState {
  const storedSlots = pages.slots.flat();
  const slots = FRESH_RECORDS.slots.map((empty) => storedSlots.find(({ index }) => index === empty.index) ?? empty);
  const variables = pages.variables.flat().reverse();
  const { sessionId = null, ...workspace } = pages.workspace.flat().at(0) ?? {};
  return {
    calculator: {
      ...fresh,
      ...workspace,
      stack: pages.stack.map((page) => page.map(({ value }) => value)),
      slots: slots.map(({ quantity }) => quantity),
      variables: variables.map(({ variable }) => variable),
      settings: pages.settings.flat().at(0) ?? fresh.settings,
      entry: pages.entry.flat().at(0) ?? fresh.entry,
      lastInputs: pages.lastInputs.at(0) ?? fresh.lastInputs,
    },
    records: { stack: pages.stack, slots, variables },
    history: pages.history,
    feed: { lines: pages.feed, sessionId },
    preferences: pages.preferences.flat().at(0) ?? DEFAULT_PREFERENCES,
  };
}
