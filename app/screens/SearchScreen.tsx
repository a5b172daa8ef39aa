import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { SEARCH_LENGTH } from "@domain/limits";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { TextField } from "@/components/common/TextField";
import { SearchAdvice, SearchResults } from "@/components/guest/SearchResults";
import { useOffline } from "@/hooks/use-offline";
import { useSearch } from "@/hooks/use-search";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function SearchScreen({ navigation }: StackProps<"Search">): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const search = useSearch(text);

  function clear(): void {
    setText("");
    field.current?.focus();
  }

  const pinned = (
    <Box className="relative justify-center pb-1">
      <TextField
        ref={field}
        testID="search-field"
        label={t("findByNameOrNumber")}
        placeholder={t("findByNameOrNumber")}
        value={text}
        onChangeText={setText}
        maxLength={SEARCH_LENGTH.max}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        className="pr-touch"
      />
      {text !== "" && (
        <Box className="absolute right-0">
          <AppButton iconOnly icon="close" weight="bare" label={t("clearSearch")} onPress={clear} />
        </Box>
      )}
    </Box>
  );

  return (
    <ScrollingPage title={t("findBookings")} onBack={navigation.goBack} pinned={pinned}>
      {offline && <Callout tone="over" icon="cloud-offline-outline" text={t("findOffline")} />}
      {!search && <SearchAdvice hint={t("findHint")} />}
      {search && !offline && <ReadProgress read={search} />}
      {search?.value && <SearchResults {...search.value} />}
    </ScrollingPage>
  );
}
