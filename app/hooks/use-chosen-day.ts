import { useState } from "react";
import { useClock } from "@/stores/clock";

export interface DayChoice {
  date: string;
  onChoose: (date: string) => void;
}

/** A screen that is on today moves on at the venue's midnight. Any other day stays chosen. */
export function useChosenDay(): DayChoice & { followToday: () => void } {
  const today = useClock((clock) => clock.today);
  const [chosen, setChosen] = useState<string | null>(null);
  if (chosen === today) setChosen(null);
  return { date: chosen ?? today, onChoose: setChosen, followToday: () => setChosen(null) };
}
