import { useEffect, useEffectEvent, useState } from 'react';

/** Keeps what is typed while a program runs, and hands it over when the run ends, so that no digit is lost. */
export function useTypeAhead(running: boolean, onEnd: (text: string) => void): [string, (text: string) => void] {
  const [text, setText] = useState('');
  const [wasRunning, setWasRunning] = useState(running);
  if (running !== wasRunning) {
    setWasRunning(running);
    if (running) setText('');
  }

  const handOver = useEffectEvent(() => text && onEnd(text));
  useEffect(() => {
    if (!running) handOver();
  }, [running]);

  return [text, setText];
}
