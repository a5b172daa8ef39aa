import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { ListedParty } from "@domain/day-list";
import { isInRoom } from "@domain/tables/holds";
import { freeTable } from "@/actions/rows";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { partyNameText } from "@/i18n/table-text";

/** Gives back the table of a party that has gone, or of one that is late. */
export function LeaveButton({ party }: { party: ListedParty }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const label = t(isInRoom(party) ? "rowLeave" : "rowRelease");
  return (
    <Tappable
      testID="table-free"
      aria-label={`${label}: ${partyNameText(t, party)}`}
      isEager
      disabled={offline}
      onPress={() => freeTable(party.id)}
      className={clsx("justify-center", offline && "opacity-40")}
    >
      <AppText
        figure
        size="caption"
        weight="strong"
        ink="accent"
        className="min-w-[3.875rem] rounded-field border border-divider px-1 py-1 text-center"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
