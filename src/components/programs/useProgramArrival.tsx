import { useState, type ReactElement } from 'react';
import type { Variable } from '../../engine/state';
import { receivePrograms } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { freeName } from '../../store/programs';
import type { Arrivals, Clash } from '../../store/thunks/programs';
import { NameClashDialog, type ClashAnswer } from './NameClashDialog';

interface ProgramArrival {
  /** Stores programs, and asks whether to overwrite or rename where a name is taken. */
  receive(programs: readonly Variable[]): Promise<Arrivals>;
  /** The question, for the caller to draw. */
  dialog: ReactElement | null;
}

export function useProgramArrival(): ProgramArrival {
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<{ clash: Clash; onAnswer: (answer: ClashAnswer) => void } | null>(null);

  async function receive(programs: readonly Variable[]): Promise<Arrivals> {
    let last: ClashAnswer | undefined;

    async function settle(clash: Clash): Promise<string | null> {
      const { name } = clash.arriving;
      if (!last?.forOthers) last = await new Promise<ClashAnswer>((onAnswer) => setQuestion({ clash, onAnswer }));
      else if (last.choice === 'rename') return freeName(name, clash.isTaken);
      return { skip: null, overwrite: name, rename: last.otherName }[last.choice];
    }

    const arrivals = await dispatch(receivePrograms(programs, settle));
    setQuestion(null);
    return arrivals;
  }

  return { receive, dialog: question && <NameClashDialog {...question} /> };
}
