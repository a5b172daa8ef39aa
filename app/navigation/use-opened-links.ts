import { getStateFromPath } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef } from "react";
import { closeJoinLink, openJoinLink } from "@/actions/join-link";
import { watchOpenedLinks } from "@/services/opened-links";
import { currentTranslator } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { navigationRoot, SIGNED_IN_PAGES } from "./routes";

function openLink(url: string): void {
  if (openJoinLink(url) || !url.includes("/join")) return;
  closeJoinLink();
  showToast({ tone: "alert", text: currentTranslator()("brokenLink") });
}

/** Opens an invitation, and after signing in the page that was asked for before it. */
export function useOpenedLinks(isSignedIn: boolean): void {
  const wantedPath = useRef<string>(undefined);

  useLayoutEffect(() => watchOpenedLinks(openLink), []);

  // Sign-in stands in for any page, under that page's address, and is gone by the next drawing.
  useEffect(
    () =>
      useSession.subscribe(({ token }, before) => {
        if (token && !before.token && navigationRoot.isReady())
          wantedPath.current = navigationRoot.getCurrentRoute()?.path;
      }),
    []
  );

  useEffect(() => {
    const path = isSignedIn && wantedPath.current;
    wantedPath.current = undefined;
    const state = path && path !== "/" && getStateFromPath(path, SIGNED_IN_PAGES.config);
    if (state) navigationRoot.resetRoot(state);
  }, [isSignedIn]);
}
