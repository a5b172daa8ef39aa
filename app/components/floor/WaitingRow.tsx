import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { ONE_MINUTE_MS } from "@domain/days";
import { startOfMinute } from "@domain/nights";
import type { WaitingParty } from "@domain/schemas/records";
import { removeWaiting } from "@/actions/waiting";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useTranslator } from "@/hooks/use-translator";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { useClock } from "@/stores/clock";
import { CallButton } from "./CallButton";

interface WaitingRowProps {
  party: WaitingParty;
  wait: string;
  isReady: boolean;
  isPicked: boolean;
  /** Missing for those who can't write just now. */
  onSeat?: (id: string) => void;
  onEdit: (id: string) => void;
}

function TimeWaited({ joinedAt }: Pick<WaitingParty, "joinedAt">): ReactNode {
  const t = useTranslator();
  const joined = startOfMinute(Date.parse(joinedAt));
  const minutes = useClock(({ minute }) => Math.max(0, (minute - joined) / ONE_MINUTE_MS));
  return t("waitSince", { span: t("minutes", { minutes }) });
}

export const WaitingRow = memo(function WaitingRow({
  party,
  wait,
  isReady,
  isPicked,
  onSeat,
  onEdit,
}: WaitingRowProps): ReactNode {
  const t = useTranslator();
  const { id, guestName: name, phone } = party;

  // The next row moves up under the finger.
  function remove(): void {
    guardAgainstDoubleTap();
    removeWaiting(id);
  }

  return (
    <Box
      testID="waiting-row"
      className={clsx(
        "flex-row flex-wrap items-center justify-end border-t border-divider py-1 pl-2.5",
        isPicked ? "bg-accent-wash" : isReady && "bg-good-wash"
      )}
    >
      <Tappable
        disabled={!onSeat}
        onPress={() => onEdit(id)}
        className="shrink grow basis-[7.5rem] justify-center"
      >
        <AppText weight="strong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText size="label" weight="strong" ink={isReady ? "good" : "accent"}>
          {wait}
        </AppText>
      </Tappable>
      <Box className="flex-row pr-1.5">
        {phone && <CallButton name={name} phone={phone} />}
        {onSeat && (
          <>
            <AppButton
              iconOnly
              icon="trash-outline"
              weight="bare"
              label={t("waitRemove", { name })}
              onPress={remove}
            />
            <AppButton
              iconOnly
              icon="arrow-forward"
              weight={isReady ? "filled" : "outlined"}
              label={t("floorSeatParty", { name })}
              onPress={() => onSeat(id)}
            />
          </>
        )}
      </Box>
      <AppText size="caption" ink="quiet" className="w-full">
        {t("people", { count: party.partySize })} · {t(`type_${party.tableType}`)} ·{" "}
        <TimeWaited joinedAt={party.joinedAt} />
      </AppText>
    </Box>
  );
});
