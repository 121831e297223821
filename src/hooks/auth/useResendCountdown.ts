import {useEffect, useState} from 'react';
import {useSentCodeStore} from '../../store/sentCode';
import {SECOND_MS} from '../../utils/dates';

function getSecondsUntil(timeMs: number): number {
  return Math.max(0, Math.ceil((timeMs - Date.now()) / SECOND_MS));
}

/** Returns the seconds until another code can be requested. */
export function useResendCountdown(): number {
  const resendAtMs = useSentCodeStore(state => state.sentCode?.resendAtMs ?? 0);
  const [seconds, setSeconds] = useState(() => getSecondsUntil(resendAtMs));

  // Reads the clock on each tick, because timers stop while the user is in the mail app.
  useEffect(() => {
    const updateSeconds = (): void => setSeconds(getSecondsUntil(resendAtMs));
    updateSeconds();
    const intervalId = setInterval(updateSeconds, SECOND_MS);
    return (): void => clearInterval(intervalId);
  }, [resendAtMs]);

  return seconds;
}
