import { useEffect, useState } from 'react';
import { attempt, type Problem } from '../../engine/errors';
import { plotOf, type Plot } from '../../engine/plot/plot';
import { hostFor } from '../../i18n/host';
import { runSlice } from '../../store/runSlice';
import type { PlotRequest } from './request';

interface Answer {
  readonly request?: PlotRequest;
  readonly plot?: Plot;
  readonly problem?: Problem;
}

interface Sampling {
  /** While a new request is being sampled, that of the one before. */
  readonly plot?: Plot;
  readonly problem?: Problem;
  /** It has been at work for long enough to say so. */
  readonly slow: boolean;
  readonly cancel: () => void;
}

const SLICES_BEFORE_SLOW = 15;

/** Samples a slice at a time, so that a slow or endless program leaves the screen alive. */
export function useSampling(request: PlotRequest): Sampling {
  const [answer, setAnswer] = useState<Answer>({});
  const [slowRequest, setSlowRequest] = useState<PlotRequest>();
  const answered = answer.request === request;

  useEffect(() => {
    const { equation, memory } = request;
    if (!equation || answered) return;
    const job = plotOf(equation, memory, hostFor(memory.settings.locale));
    let slices = 0;
    let timer = setTimeout(function work(): void {
      const { result: plot, problem } = attempt(() => runSlice(job));
      if (plot || problem) return setAnswer({ request, plot, problem });
      if (++slices === SLICES_BEFORE_SLOW) setSlowRequest(request);
      timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [request, answered]);

  return {
    plot: answer.plot,
    problem: answered ? answer.problem : undefined,
    slow: !answered && slowRequest === request,
    cancel: () => setAnswer({ request, problem: { kind: 'cancelled' } }),
  };
}
