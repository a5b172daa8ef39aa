import type { ReactNode } from "react";
import type { FoundGuest } from "@domain/schemas/guests";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslator } from "@/hooks/use-translator";
import { readablePhone } from "@/i18n/phone-text";
import { ChipStrip } from "./ChipStrip";

interface GuestSuggestionsProps {
  guests: FoundGuest[];
  disabled?: boolean;
  onChoose: (guest: FoundGuest) => void;
}

/** One row, however many there are, so that the form doesn't jump while the host types. */
export function GuestSuggestions({ guests, disabled, onChoose }: GuestSuggestionsProps): ReactNode {
  const t = useTranslator();
  useAnnouncement(t("knownGuests"));
  return (
    <ChipStrip label={t("knownGuests")}>
      <Box className="flex-row gap-1.5">
        {guests.map((guest) => (
          <Tappable
            key={guest.id}
            testID="guest-suggestion"
            disabled={disabled}
            onPress={() => onChoose(guest)}
            className="max-w-[14rem] justify-center rounded-field border border-accent-ink bg-accent-wash px-3 py-1"
          >
            <AppText weight="strong" ink="accent" numberOfLines={1}>
              {guest.guestName}
            </AppText>
            <AppText figure size="label" numberOfLines={1}>
              {readablePhone(guest.phone)}
            </AppText>
          </Tappable>
        ))}
      </Box>
    </ChipStrip>
  );
}
