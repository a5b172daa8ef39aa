import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ONE_DAY_MS } from "@domain/days";
import { totalCapacityOf } from "@domain/occupancy";
import type { Venue } from "@domain/schemas/records";
import { hasUsualStays } from "@domain/tables/stays";
import { AppButton } from "@/components/common/AppButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { Tappable } from "@/components/common/Tappable";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useSetup } from "@/hooks/use-setup";
import { useTranslator } from "@/hooks/use-translator";
import { readInstallation } from "@/services/installation";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";

const NEW_FOR_MS = 30 * ONE_DAY_MS;

interface Step {
  name: "capacities" | "stays" | "hours" | "import" | "team" | "install";
  isDone: boolean;
  open: () => void;
}

function StepLine({ name, isDone, open }: Step): ReactNode {
  const t = useTranslator();
  const title = t(`setup_${name}`);
  return (
    <Tappable
      testID={`setup-${name}`}
      aria-label={isDone ? t("setupStepDone", { step: title }) : title}
      onPress={open}
      className="flex-row items-center gap-2.5 border-t border-divider px-3"
    >
      <AppIcon
        name={isDone ? "checkmark-circle" : "ellipse-outline"}
        size="large"
        ink={isDone ? "good" : "quiet"}
      />
      <AppText
        weight={isDone ? "regular" : "strong"}
        ink={isDone ? "quiet" : "plain"}
        className="flex-1 py-1"
      >
        {title}
      </AppText>
      {!isDone && <AppIcon name="chevron-forward" />}
    </Tappable>
  );
}

function Steps({ venue }: { venue: Venue }): ReactNode {
  const t = useTranslator();
  const { navigate } = useNavigation();
  const offline = useOffline();
  const { setup, dismiss } = useSetup();
  const { run, isBusy, failure } = useAttempt();
  if (!setup) return null;

  const inSettings = (focus: "capacities" | "install") => (): void =>
    navigate("Tabs", { screen: "Settings", params: { focus } });
  const steps: Step[] = [
    { name: "capacities", isDone: totalCapacityOf(venue) > 0, open: inSettings("capacities") },
    { name: "stays", isDone: hasUsualStays(venue), open: inSettings("capacities") },
    { name: "hours", isDone: venue.hoursByWeekday !== null, open: () => navigate("Hours") },
    { name: "import", isDone: setup.hasImport, open: () => navigate("Import") },
    { name: "team", isDone: setup.hasTeam, open: () => navigate("Team") },
    { name: "install", isDone: readInstallation().isInstalled, open: inSettings("install") },
  ];
  const done = steps.filter(({ isDone }) => isDone).length;
  if (done === steps.length) return null;

  return (
    <Box testID="setup-checklist" className="mt-3 rounded-panel border border-divider bg-panel">
      <Box className="flex-row items-center py-1.5 pl-3 pr-1">
        <Box className="flex-1">
          <AppText role="heading" aria-level={2} size="heading" weight="heavy">
            {t("setupTitle")}
          </AppText>
          <AppText size="label" ink="quiet">
            {t("setupProgress", { done, all: steps.length })}
          </AppText>
        </Box>
        <AppButton
          iconOnly
          icon="close"
          weight="bare"
          label={t("dismissSetup")}
          disabled={offline}
          isBusy={isBusy}
          onPress={() => run(dismiss)}
        />
      </Box>
      <FailureNote failure={failure} />
      {steps.map((step) => (
        <StepLine key={step.name} {...step} />
      ))}
    </Box>
  );
}

/** For the admins of a new venue. One that has been running for a while needs no first steps. */
export function SetupChecklist(): ReactNode {
  const venue = useSession((session) => session.venue);
  const mayEditVenue = usePermission("editVenue");
  const isNew = useClock(({ minute }) => minute - Date.parse(venue?.createdAt ?? "") < NEW_FOR_MS);
  return venue && mayEditVenue && isNew && <Steps venue={venue} />;
}
