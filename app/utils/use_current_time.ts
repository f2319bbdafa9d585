import {useEffect, useState} from 'react';

/** Re-renders its component once per interval, so call it in the smallest component that shows the time. */
export function useCurrentTime(intervalMs = 30_000): number {
    const [currentTime, setCurrentTime] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return currentTime;
}
