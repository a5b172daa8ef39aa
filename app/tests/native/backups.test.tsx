import { screen } from "@testing-library/react-native";
import { ONE_HOUR_MS } from "@domain/days";
import { backupRequests } from "@/api/backups";
import { useClock } from "@/stores/clock";
import { refreshReads } from "@/sync/server-reads";
import { expectText, launchAs, openVenue, tap } from "../support/phone";

test("an admin sees the last backup's age in Settings, and a warning once backups fail", async () => {
  const status = jest.spyOn(backupRequests, "status");
  await launchAs(await openVenue());
  await tap("Einstellungen", /tab|button/);
  await expectText(/^Letzte Sicherung: /);
  expect(screen.queryByText(/schlägt fehl/)).toBeNull();

  const lastAt = new Date(useClock.getState().minute - 5.5 * ONE_HOUR_MS).toISOString();
  status.mockResolvedValue({ state: "failing", lastAt });
  refreshReads(["backups"]);
  await expectText("Letzte Sicherung: vor 5 Stunden");
  expect(screen.getByText(/Die Sicherung schlägt fehl/)).toBeVisible();
});
