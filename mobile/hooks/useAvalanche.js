import { nextChange, regionsAt } from "@alpine-tours/core/avalanche/validity.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { refreshAvalanche, refreshAvalancheIfOlder } from "../services/avalanche/copy";
import { avalancheStore } from "../services/avalanche/store";
import { useConnection } from "./useConnection";

const REFRESH_MS = 30 * 60_000;
const RECENT_MS = 60_000;
const TICK_MS = 60_000;
const NONE = [];

// Timers stand still while a phone sleeps.
const onWaking = action => AppState.addEventListener("change", state => state === "active" && action());

// Renewed each minute, and at the very moment that a bulletin begins or ends.
const useBulletinClock = bulletins => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer;
    const tick = () => {
      const time = Date.now();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(tick, Math.min(TICK_MS, nextChange(bulletins, time) - time));
    };
    tick();
    const waking = onWaking(tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [bulletins]);
  return now;
};

const useRefreshWhile = isWanted => {
  useEffect(() => {
    if (!isWanted) return undefined;
    const catchUp = () => refreshAvalancheIfOlder(RECENT_MS);
    catchUp();
    const timer = setInterval(catchUp, REFRESH_MS);
    const waking = onWaking(catchUp);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [isWanted]);
};

/**
 * The kept bulletins, refreshed every 30 minutes while the screen is open: avalancheStore's fields, the `regions`
 * as they stand `now`, the regions' `shapes`, and `refresh()`. `trouble` is "offline", "error" or null.
 */
export const useAvalanche = () => {
  const { report, shapes, error, ...flags } = useStore(avalancheStore);
  const isOffline = useConnection().status === "offline";
  useRefreshWhile(useIsFocused() && !isOffline);
  const now = useBulletinClock(report?.bulletins ?? NONE);
  const regions = useMemo(() => (report ? regionsAt(report, now) : NONE), [report, now]);
  const trouble = isOffline || error?.isUnreachable ? "offline" : error && "error";
  return { ...flags, report, regions, shapes: shapes?.items ?? null, now, trouble, refresh: refreshAvalanche };
};
