import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";

const FRAME_MILLIS = 100;

export interface Playback {
  elapsedMillis: number;
  isPlaying: boolean;
  seek: (elapsedMillis: number) => void;
  /** Pauses, resumes, or starts again when the end has been reached. */
  togglePlaying: () => void;
}

/** Advances a time at `speed` times real time. It pauses at the end and when the screen loses focus. */
export function usePlayback(durationMillis: number, speed: number): Playback {
  const [elapsedMillis, setElapsedMillis] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const isAtEnd = elapsedMillis >= durationMillis;
  if (isPlaying && isAtEnd) {
    setIsPlaying(false);
  }

  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));
  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let lastFrameMillis = performance.now();
    const timer = setInterval(() => {
      const frameMillis = performance.now();
      const stepMillis = Math.round((frameMillis - lastFrameMillis) * speed);
      lastFrameMillis = frameMillis;
      setElapsedMillis((millis) => Math.min(durationMillis, millis + stepMillis));
    }, FRAME_MILLIS);
    return () => clearInterval(timer);
  }, [durationMillis, isPlaying, speed]);

  return {
    elapsedMillis,
    isPlaying,
    seek: (millis) => setElapsedMillis(Math.max(0, Math.min(durationMillis, Math.round(millis)))),
    togglePlaying() {
      if (isAtEnd) {
        setElapsedMillis(0);
      }
      setIsPlaying(!isPlaying);
    },
  };
}
