import type { ReactNode } from "react";
import { writeJoinLink } from "@domain/join-link";
import { closeJoinLink } from "@/actions/join-link";
import { JoinForm } from "@/components/auth/JoinForm";
import { SignOutButton } from "@/components/auth/SignOutButton";
import { WelcomeMark } from "@/components/auth/WelcomeMark";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Labelled } from "@/components/common/Labelled";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { LanguageChoice } from "@/components/settings/DeviceSettings";
import { useTranslator } from "@/hooks/use-translator";
import { openInPhoneApp } from "@/services/opened-links";
import { readServerAddress } from "@/services/server-address";
import { CAN_CHOOSE_SERVER } from "@/services/server-default";
import { useJoinLink } from "@/stores/join-link";
import { useSession } from "@/stores/session";

export function JoinScreen(): ReactNode {
  const t = useTranslator();
  const link = useJoinLink((opened) => opened.link);
  const signedInAs = useSession(({ member }) => member?.email);
  if (!link) return null;
  const { problem } = readServerAddress(link.address);

  return (
    <ScrollingPage title={t("welcome")} onBack={closeJoinLink}>
      <WelcomeMark name={link.venue} text={t("joinLead")} />
      <Panel>
        {CAN_CHOOSE_SERVER && (
          <Labelled
            label={t("serverAddress")}
            problem={problem && t(`problem_${problem}`)}
            hint={t("joinServerHint")}
          >
            <AppText weight="strong">{link.address}</AppText>
          </Labelled>
        )}
        {signedInAs && !problem && (
          <>
            <Callout
              tone="over"
              icon="person-outline"
              text={t("joinSignedIn", { present: signedInAs, invited: link.email })}
            />
            <SignOutButton />
          </>
        )}
        {!signedInAs && !problem && <JoinForm key={link.code} {...link} />}
      </Panel>
      {openInPhoneApp && (
        <AppButton
          weight="bare"
          label={t("openInApp")}
          onPress={() => openInPhoneApp?.(writeJoinLink(link))}
        />
      )}
      <LanguageChoice />
    </ScrollingPage>
  );
}
