import { useEffect, useState } from 'react';

const TICK_MS = 60_000;

/** The time to the minute, for what changes as a date passes. */
export const useNow = (): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};
