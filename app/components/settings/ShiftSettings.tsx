import { useEffect, useState, type ReactNode } from "react";
import { choosePreferences } from "@/actions/preferences";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { Toggle } from "@/components/common/Toggle";
import { useTranslator } from "@/hooks/use-translator";
import { canKeepScreenOn } from "@/services/screen-lock";
import { shiftService } from "@/services/shift-service";
import { usePreferences } from "@/stores/preferences";
import { usePushToken } from "@/stores/push-token";
import { reportFault } from "@/utils/faults";

interface DeviceSwitchProps {
  name: "worksShifts" | "keepsScreenOn";
  label: string;
  hint: string;
}

function DeviceSwitch({ name, label, hint }: DeviceSwitchProps): ReactNode {
  const isOn = usePreferences((preferences) => preferences[name] === true);
  return (
    <Box>
      <Toggle label={label} isOn={isOn} onChange={(next) => choosePreferences({ [name]: next })} />
      <AppText size="label" ink="quiet">
        {hint}
      </AppText>
    </Box>
  );
}

/** Has only the switches that this device can follow. */
export function ShiftSettings(): ReactNode {
  const t = useTranslator();
  const canWorkShifts = usePushToken(({ token }) => Boolean(token && shiftService));
  const [canStayOn, setCanStayOn] = useState(false);
  useEffect(() => void canKeepScreenOn().then(setCanStayOn, reportFault), []);
  if (!canWorkShifts && !canStayOn) return null;
  return (
    <Panel title={t("thisDevice")}>
      {canWorkShifts && (
        <DeviceSwitch name="worksShifts" label={t("onShift")} hint={t("onShiftHint")} />
      )}
      {canStayOn && (
        <DeviceSwitch name="keepsScreenOn" label={t("keepScreenOn")} hint={t("keepScreenOnHint")} />
      )}
    </Panel>
  );
}
