import { dateAt } from '@tidyround/domain/time/zone';
import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useUserSession } from './Engine.js';

const MinuteContext = createContext(null);
const TodayContext = createContext(null);

const useTicks = round => {
  const { now } = useUserSession();
  const clockOffset = useSelector(state => state.device.clockOffset);
  const [instant, setInstant] = useState(() => round(now()));
  useEffect(() => {
    const tick = () => setInstant(round(now()));
    const timer = setInterval(tick, 1000);
    tick();
    return () => clearInterval(timer);
  }, [now, round, clockOffset]);
  return instant;
};

const toMinute = instant => `${instant.slice(0, 16)}:00.000Z`;
const exactly = instant => instant;

export const Clock = ({ children }) => {
  const { timeZone } = useUserSession().account;
  const minute = useTicks(toMinute);
  return (
    <TodayContext value={dateAt(minute, timeZone)}>
      <MinuteContext value={minute}>{children}</MinuteContext>
    </TodayContext>
  );
};

/** Holds `useMinute` at its last value for `children` while `isPaused`. */
export const PausableClock = ({ isPaused, children }) => {
  const currentMinute = useContext(MinuteContext);
  const [minute, setMinute] = useState(currentMinute);
  if (!isPaused && minute !== currentMinute) setMinute(currentMinute);
  return <MinuteContext value={minute}>{children}</MinuteContext>;
};

/** The date in the organisation's zone. It rolls over while the app is open. */
export const useToday = () => useContext(TodayContext);

export const useMinute = () => useContext(MinuteContext);

/** Draws its component again every second, so keep that component small. */
export const useSecond = () => useTicks(exactly);
