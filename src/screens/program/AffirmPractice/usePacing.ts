import {useEffect, useEffectEvent, useState} from 'react';

import {addAppStateListener} from '../../../services/addAppStateListener';
import {motion} from '../../../theme';

/** Each line lasts two breaths. A cue lasts one in-breath or one out-breath. */
const CUES = ['Breathe in', 'Say it slowly', 'Breathe in', 'Let it settle'];

interface Pacing {
  lineIndex: number;
  cue: string;
  isPaused: boolean;
  togglePause(): void;
  /** An index past the last line finishes the practice. */
  goToLine(lineIndex: number): void;
}

/** Steps through `lineCount` lines in time with the breath. */
export function usePacing(lineCount: number, onFinish: () => void): Pacing {
  const [stepIndex, setStepIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const lineIndex = Math.floor(stepIndex / CUES.length);

  function goToStep(index: number): void {
    if (index < lineCount * CUES.length) {
      setStepIndex(index);
    } else {
      onFinish();
    }
  }

  const advanceStep = useEffectEvent(() => goToStep(stepIndex + 1));
  useEffect(() => {
    if (isPaused) {
      return;
    }
    const timer = setTimeout(() => advanceStep(), motion.breathMs);
    return () => clearTimeout(timer);
  }, [isPaused, stepIndex]);

  // Timers keep running behind the lock screen while audio plays, and no line must pass unseen.
  useEffect(
    () => addAppStateListener('background', () => setIsPaused(true)),
    [],
  );

  function goToLine(index: number): void {
    goToStep(index * CUES.length);
  }

  function togglePause(): void {
    setIsPaused(!isPaused);
    // The ring resumes with an in-breath, so the cues do too.
    goToLine(lineIndex);
  }

  return {
    lineIndex,
    cue: CUES[stepIndex % CUES.length],
    isPaused,
    togglePause,
    goToLine,
  };
}
