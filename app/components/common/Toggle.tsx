import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Box } from "./Elements";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole line is the switch, since the system's own is smaller than a thumb. */
export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={clsx("flex-row items-center gap-3", disabled && "opacity-40")}
    >
      <AppText className="flex-1">{label}</AppText>
      <Box className={clsx("w-touch rounded-full p-1", isOn ? "items-end bg-accent" : "bg-quiet")}>
        <Box className="size-5 rounded-full bg-on-fill" />
      </Box>
    </Tappable>
  );
}
