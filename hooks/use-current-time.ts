import useInterval from 'ahooks/lib/useInterval';
import useUpdate from 'ahooks/lib/useUpdate';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time of this render, and renders again regularly so that "Today" and due counts stay correct. */
export function useCurrentTime(): Date {
    useInterval(useUpdate(), REFRESH_INTERVAL_MS);
    return new Date();
}
