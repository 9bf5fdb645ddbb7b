import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { attempt, type Problem } from '../../engine/errors';
import { readModule, type SkippedBlock } from '../../engine/rpl/module';
import type { Arrivals } from '../../store/thunks/programs';
import { useProgramArrival } from './useProgramArrival';

export type Report =
  | { readonly type: 'clipboardEmpty' | 'noBlocks' }
  | { readonly type: 'refused'; readonly problem: Problem }
  | ({ readonly type: 'read'; readonly skipped: readonly SkippedBlock[] } & Arrivals);

interface ModuleImport {
  importClipboard(): Promise<void>;
  /** The question about a name that is taken, for the caller to draw. */
  readonly dialog: ReactElement | null;
  readonly report: Report | null;
  closeReport(): void;
}

export function useModuleImport(): ModuleImport {
  const { receive, dialog } = useProgramArrival();
  const [report, setReport] = useState<Report | null>(null);

  async function importText(text: string): Promise<Report> {
    if (text.trim() === '') return { type: 'clipboardEmpty' };
    const { result, problem } = attempt(() => readModule(text));
    if (problem) return { type: 'refused', problem };
    const { programs, skipped } = result;
    if (programs.length + skipped.length === 0) return { type: 'noBlocks' };
    return { type: 'read', skipped, ...(await receive(programs.map((program) => ({ ...program, origin: 'import' })))) };
  }

  async function importClipboard(): Promise<void> {
    // Where pasting is refused, iOS gives no text and a browser throws.
    setReport(await importText(await getStringAsync().catch(() => '')));
  }

  return { importClipboard, dialog, report, closeReport: () => setReport(null) };
}
