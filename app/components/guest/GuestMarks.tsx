import type { ReactNode } from "react";
import { marksOf, type GuestMark } from "@domain/guest-marks";
import { AppIcon, type AppIconName } from "@/components/common/AppIcon";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { useKnownGuest } from "@/stores/guests";
import type { Tone } from "@/theme/tones";

const MARK_LOOKS: Record<GuestMark, { icon: AppIconName; tone: Tone }> = {
  note: { icon: "information-circle-outline", tone: "accent" },
  regular: { icon: "star", tone: "accent" },
  noShows: { icon: "person-remove-outline", tone: "alert" },
};

/** As high as a line of small text. */
export function MarkIcon({ mark }: { mark: GuestMark }): ReactNode {
  return (
    <Box className="py-0.5">
      <AppIcon name={MARK_LOOKS[mark].icon} ink={MARK_LOOKS[mark].tone} size="small" />
    </Box>
  );
}

export function GuestMarks({ guestId }: { guestId: string | null }): ReactNode {
  const guest = useKnownGuest(guestId);
  const marks = guest ? marksOf(guest) : [];
  if (marks.length === 0) return null;
  return (
    <Box aria-hidden className="flex-row items-center gap-0.5">
      {marks.map((mark) => (
        <Box key={mark} testID={`guest-mark-${mark}`}>
          <MarkIcon mark={mark} />
        </Box>
      ))}
    </Box>
  );
}

/** The marks as a screen reader says them, or "" for none. */
export function useGuestMarksText(guestId: string | null): string {
  const t = useTranslator();
  const guest = useKnownGuest(guestId);
  return (guest ? marksOf(guest) : []).map((mark) => t(`guestMark_${mark}`)).join(", ");
}
