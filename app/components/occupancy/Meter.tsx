import { clsx } from "clsx";
import { useDeferredValue, type ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import { Box } from "@/components/common/Elements";
import { MeterSpan } from "./MeterSpan";
import { Stripes } from "./Stripes";

const SIZES = {
  day: { height: "h-1", stripes: 6 },
  brief: { height: "h-1", stripes: 24 },
  type: { height: "h-1.5", stripes: 36 },
  total: { height: "h-2.5", stripes: 36 },
};

interface MeterProps {
  load: TableLoad;
  size: keyof typeof SIZES;
}

/** Arrived, expected and free. Past capacity it ends in a mark and a striped overflow, to scale. */
export function Meter({ load: latest, size }: MeterProps): ReactNode {
  // It glides from where it stood, so starting a frame later lets the figures be drawn sooner.
  const load = useDeferredValue(latest);
  const { capacity, occupied, over } = load;
  const percentOf = (tables: number): number => (100 * tables) / Math.max(capacity, occupied, 1);
  const arrived = Math.min(load.arrived, occupied - over);
  const stripes = Math.ceil((SIZES[size].stripes * percentOf(over)) / 100);
  return (
    <Box
      testID={`meter-${size}`}
      className={clsx("flex-row overflow-hidden rounded-full bg-track", SIZES[size].height)}
    >
      <MeterSpan className="bg-good" percent={percentOf(arrived)} />
      <MeterSpan
        className={clsx(
          "bg-accent",
          arrived > 0 && occupied - over > arrived && "border-l-2 border-panel"
        )}
        percent={percentOf(occupied - over - arrived)}
      />
      <MeterSpan
        className={clsx(
          "flex-row justify-evenly overflow-hidden bg-over",
          over > 0 && "border-l-2 border-ink"
        )}
        percent={percentOf(over)}
      >
        <Stripes count={stripes} />
      </MeterSpan>
    </Box>
  );
}
