import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { isFinished, isReservation, type ListedParty } from "@domain/day-list";
import { meaningOf } from "@domain/statuses";
import { stayEndTime } from "@domain/tables/stays";
import { AppText } from "@/components/common/AppText";
import { ClockTime } from "@/components/common/ClockTime";
import { BarePress, Box } from "@/components/common/Elements";
import { useTableWarning } from "@/hooks/use-night-tables";
import { usePermission } from "@/hooks/use-permission";
import type { Timing } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { rowSentence } from "@/i18n/row-text";
import { partyNameText, tableNamesText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";
import { FILLS, WASHES } from "@/theme/tones";
import { LeaveButton } from "./LeaveButton";
import { RowFacts } from "./RowFacts";

interface PartyRowProps extends PropsWithChildren {
  testID: string;
  party: ListedParty;
  timing: Timing;
  /** In words, for screen readers. */
  status: string;
  /** Under the facts, and part of the spoken row already. */
  caption: string;
  day?: string;
  onOpen: () => void;
}

// The whole row takes a tap, but a button can't hold buttons: to a screen reader or a keyboard,
// the name's lines are the ones that open the party.
export function PartyRow({
  testID,
  party,
  timing,
  status,
  caption,
  day,
  onOpen,
  children,
}: PartyRowProps): ReactNode {
  const t = useTranslator();
  const venue = useSession((session) => session.venue);
  const offsets = useClock((clock) => clock.offsets);
  const warning = useTableWarning(party);
  const canLeave = usePermission("editReservations") && timing.canLeave;
  const isOver = isFinished(party);
  const isCalledOff = isReservation(party) && meaningOf(party).isCalledOff;
  const end = venue && !isOver ? stayEndTime(party, venue, offsets) : null;
  const tables = venue ? tableNamesText(t, venue, party) : null;
  const tone = isOver ? "quiet" : timing.isLate ? "alert" : "accent";
  const ink = timing.isNext ? "onFill" : tone;
  const until = end && t("rowUntil", { time: end });
  return (
    <BarePress
      testID={testID}
      accessible={false}
      onPress={onOpen}
      className="pl-2.5 pr-1 pt-1.5 active:bg-quiet-wash"
    >
      <Box className="flex-row flex-wrap items-start gap-x-2.5 gap-y-1">
        <Box
          aria-hidden
          className={clsx(
            "min-h-[2.25rem] min-w-[3.875rem] items-center justify-center rounded-field px-1",
            (timing.isNext ? FILLS : WASHES)[tone]
          )}
        >
          <ClockTime
            testID={isReservation(party) ? "reservation-time" : "walk-in-time"}
            time={party.time}
            size="field"
            weight="heavy"
            ink={ink}
          />
          {end && (
            <AppText testID="stay-end" figure size="caption" ink={ink} className="-mt-0.5">
              {`–${end}`}
            </AppText>
          )}
        </Box>
        <BarePress
          role="button"
          aria-label={rowSentence(t, party, [day, until, tables, status, timing.text, warning])}
          onPress={onOpen}
          className="shrink grow basis-[10rem] pr-1.5"
        >
          <Box className="flex-row flex-wrap items-center gap-x-2">
            <AppText
              weight="strong"
              ink={isOver ? "quiet" : "plain"}
              numberOfLines={1}
              className={clsx("shrink grow basis-[4rem]", isCalledOff && "line-through")}
            >
              {partyNameText(t, party)}
            </AppText>
            {timing.text !== undefined && (
              <AppText size="caption" weight="strong" ink={tone}>
                {timing.text}
              </AppText>
            )}
          </Box>
          {day !== undefined && <AppText size="label">{day}</AppText>}
          <RowFacts party={party} tables={tables} warning={warning} />
        </BarePress>
      </Box>
      <Box className="-mt-1 min-h-touch flex-row flex-wrap items-center justify-end">
        <Box className="shrink grow basis-[8rem] flex-row items-center">
          {/* Without a button it indents the caption only as far as that can spare. */}
          <Box className={canLeave ? "min-w-[4.5rem] items-start" : "max-w-[4.5rem] grow"}>
            {canLeave && <LeaveButton party={party} />}
          </Box>
          <AppText
            aria-hidden
            size="caption"
            ink="quiet"
            className={clsx("min-w-0 shrink", !canLeave && "pr-1.5")}
          >
            {caption}
          </AppText>
        </Box>
        {children}
      </Box>
    </BarePress>
  );
}
