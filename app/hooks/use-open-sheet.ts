import { useEffectEvent, useId, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { takeBack } from "@/services/back-button";
import { addSheet, useSheets } from "@/stores/sheets";
import { useDoubleTapGuard } from "./use-double-tap-guard";

/** What every open sheet does, whatever it shows. Says whether it is the topmost. */
export function useOpenSheet(title: string, onClose: () => void): boolean {
  const id = useId();
  const close = useEffectEvent(onClose);
  // A sheet avoids only a keyboard that opens after it, so this comes before its fields are drawn.
  useState(() => Keyboard.isVisible() && Keyboard.dismiss());
  useDoubleTapGuard(title);
  useLayoutEffect(() => addSheet(id), [id]);
  useLayoutEffect(() => takeBack(() => close()), []);
  return useSheets(({ ids }) => !ids.slice(0, -1).includes(id));
}
