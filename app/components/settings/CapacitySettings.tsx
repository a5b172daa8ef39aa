import { useNavigation } from "@react-navigation/native";
import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";
import { isWithin, TABLES_PER_TYPE } from "@domain/limits";
import { CAPACITY_FIELD, totalCapacityOf } from "@domain/occupancy";
import { hasUsualStays } from "@domain/tables/stays";
import { countOf } from "@domain/text";
import { TABLE_TYPES } from "@domain/vocabulary";
import { saveVenue } from "@/actions/settings";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { Stepper } from "@/components/common/Stepper";
import { UsualStay } from "@/components/tables/UsualStay";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useTypedSettings, type TypedSettings } from "@/hooks/use-typed-settings";
import { useSession } from "@/stores/session";

const isValid = (typed: string): boolean => isWithin(countOf(typed), TABLES_PER_TYPE);

const saveCapacities = (typed: TypedSettings): Promise<void> =>
  saveVenue(
    Object.fromEntries(Object.entries(typed).map(([field, text]) => [field, countOf(text)]))
  );

export function CapacitySettings({ firstField }: { firstField: Ref<TextInput> }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const venue = useSession((session) => session.venue);
  const { unsaved, change, retry, failure, ...saving } = useTypedSettings(isValid, saveCapacities);
  if (!venue) return null;
  const hasTables = totalCapacityOf(venue) > 0;
  return (
    <Panel title={t("capacities")} aside={<SavedMark {...saving} />}>
      {TABLE_TYPES.map((type, index) => {
        const field = CAPACITY_FIELD[type];
        const value = unsaved[field] ?? String(venue[field]);
        return (
          <Box key={type} className="border-b border-divider pb-1">
            <Stepper
              attach={index === 0 ? firstField : undefined}
              label={t(`table_${type}`)}
              bounds={TABLES_PER_TYPE}
              value={value}
              onChange={(text) => change(field, text)}
              problem={isValid(value) ? undefined : t("problem_range", TABLES_PER_TYPE)}
              disabled={offline}
            />
            <UsualStay type={type} venue={venue} />
          </Box>
        );
      })}
      <FailureNote failure={failure} onRetry={retry} />
      {hasTables && !hasUsualStays(venue) && (
        <Callout tone="accent" icon="time-outline" text={t("stayUsualHint")} />
      )}
      {hasTables && (
        <LinkLine
          icon="grid-outline"
          title={t("tableNamesTitle")}
          onPress={() => navigation.navigate("Tables")}
        />
      )}
    </Panel>
  );
}
