import { useEffect, useState } from "react";

/** The time in milliseconds, renewed every `everyMs`; null stops the clock. */
export const useNow = everyMs => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (everyMs === null) return undefined;
    let timer;
    const tick = () => {
      setNow(Date.now());
      timer = setTimeout(tick, everyMs);
    };
    tick();
    return () => clearTimeout(timer);
  }, [everyMs]);
  return now;
};
