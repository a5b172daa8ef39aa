import { useEffect, useState } from "react";
import { listDateOf } from "@domain/day-list";
import { ONE_HOUR_MS } from "@domain/days";
import { onBackground, onForeground } from "@/services/wake-ups";
import { serverNow, useClock } from "@/stores/clock";
import { useWantedRow } from "@/stores/wanted-row";
import { useRunningNight } from "./use-night-tables";

export interface DayChoice {
  date: string;
  onChoose: (date: string) => void;
}

export interface ChosenDay extends DayChoice {
  /** Counts the choices. Midnight is none, so that the list stays as it is then. */
  visit: number;
  followToday: () => void;
}

function onReturnAfterAnHour(listener: () => void): () => void {
  let leftAt = Infinity;
  const stops = [
    onBackground(() => (leftAt = serverNow())),
    onForeground(() => {
      if (serverNow() - leftAt >= ONE_HOUR_MS) listener();
      leftAt = Infinity;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * A screen that is on today moves on at the venue's midnight. Another day stays chosen until 06:00,
 * or until the app has been out of sight for an hour.
 */
export function useChosenDay(): ChosenDay {
  const today = useClock((clock) => clock.today);
  const night = useRunningNight();
  const [choice, setChoice] = useState({ date: null as string | null, visit: 0, night });
  const choose = (date: string | null): void =>
    setChoice((last) => ({ ...last, date, visit: last.visit + 1 }));

  if (choice.night !== night) setChoice({ date: null, visit: choice.visit + 1, night });
  else if (choice.date === today) setChoice({ ...choice, date: null });

  useEffect(() => onReturnAfterAnHour(() => choose(null)), []);
  useEffect(
    () =>
      useWantedRow.subscribe(({ row }) => {
        const { today: date, time } = useClock.getState();
        if (row) choose(listDateOf(row, { date, time }));
      }),
    []
  );
  return {
    date: choice.date ?? today,
    visit: choice.visit,
    onChoose: choose,
    followToday: () => choose(null),
  };
}
