import { useEffect, useState } from 'react';
import type { Frame } from '../../content/replay';

const KEY_MS = 700;
const READING_MS = 2_400;

export interface Playback {
  readonly frames: readonly Frame[];
  readonly step: number;
  readonly playing: boolean;
  goTo(step: number): void;
  playOrPause(): void;
}

export function usePlayback(frames: readonly Frame[], onMove: () => void): Playback {
  const [step, setStep] = useState(0);
  const [started, setStarted] = useState(false);
  const atEnd = step === frames.length - 1;
  const playing = started && !atEnd;

  useEffect(() => {
    if (!playing) return undefined;
    const hasNewCaption = frames[step].caption !== frames[step - 1]?.caption;
    const timer = setTimeout(() => setStep(step + 1), hasNewCaption ? READING_MS : KEY_MS);
    return () => clearTimeout(timer);
  }, [frames, playing, step]);

  function move(nextStep: number, plays: boolean): void {
    setStep(nextStep);
    setStarted(plays);
    onMove();
  }

  return {
    frames,
    step,
    playing,
    goTo: (chosen) => move(chosen, false),
    playOrPause: () => move(atEnd ? 0 : step, !playing),
  };
}
