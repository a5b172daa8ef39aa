import type { ReactNode } from "react";
import { marksOf, type GuestStanding } from "@domain/guest-marks";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { guestCountsText } from "@/i18n/guest-text";
import { MarkIcon } from "./GuestMarks";

/** The counts and the note, each behind the mark that stands for it on a row. */
export function GuestFacts({
  guest,
  noteLines,
}: {
  guest: GuestStanding;
  noteLines?: 1;
}): ReactNode {
  const t = useTranslator();
  const marks = marksOf(guest).filter((mark) => mark !== "note");
  const counts = guestCountsText(t, guest);
  return (
    <Box className="gap-1">
      <Box className="flex-row gap-1.5">
        {marks.map((mark) => (
          <MarkIcon key={mark} mark={mark} />
        ))}
        <AppText size="label" ink="quiet" className="flex-1">
          {marks.includes("regular") ? `${t("guestMark_regular")} · ${counts}` : counts}
        </AppText>
      </Box>
      {guest.note && (
        <Box className="flex-row gap-1.5">
          <MarkIcon mark="note" />
          <AppText size="label" weight="strong" numberOfLines={noteLines} className="flex-1">
            {guest.note}
          </AppText>
        </Box>
      )}
    </Box>
  );
}
