import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { LoungeApp } from "@/App";
import { clockAt, useClock } from "@/stores/clock";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { signIn, signOut } from "@/actions/session";
import { currentSession } from "@/sync/session";
import { FAULT_MARK } from "@/utils/faults";
import { openVenueAt } from "@testing/client";
import { PASSWORD } from "@testing/fixtures";
import { resetAppState, setAppState } from "./app-state";
import { centre, resetCentre } from "./notification-centre";
import { socket } from "./socket-stand-in";

export const SERVER = process.env.EXPO_PUBLIC_API_URL;

/** For what is drawn, though a screen reader hears it as part of a sentence. */
export const DRAWN = { includeHiddenElements: true };

export const newEmail = () => `${crypto.randomUUID().slice(0, 8)}@example.com`;
export const openVenue = () => openVenueAt(SERVER, newEmail());

const realFetch = fetch;
const errors = jest.spyOn(console, "error");

beforeEach(async () => {
  // Replies of the real server change the stores whenever they come, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  resetAppState();
  resetCentre();
  centre.isGranted = true;
  await AsyncStorage.clear();
});

afterEach(async () => {
  globalThis.fetch = realFetch;
  await act(signOut);
  usePreferences.setState(usePreferences.getInitialState(), true);
  expect(errors.mock.calls.flat().filter((line) => String(line).startsWith(FAULT_MARK))).toEqual(
    []
  );
});

/** The first catch-up is over, so no reply of it can come between a test's steps. */
export async function launchAs({ member }) {
  await signIn(SERVER, { email: member.email, password: PASSWORD });
  await new Promise((resolve) => currentSession().on("caughtUp", resolve));
  launch();
  await screen.findByTestId("capacity-card");
}

export const launch = () => render(<LoungeApp />);

/** Leaves nothing but what the device has stored. */
export async function killApp() {
  screen.unmount();
  currentSession()?.dispose();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSession.setState({}, true);
  usePreferences.setState(usePreferences.getInitialState(), true);
  await new Promise((resolve) => setTimeout(resolve));
  await AsyncStorage.multiSet(stored);
}

export async function relaunch(whileClosed) {
  await killApp();
  await whileClosed?.();
  launch();
}

export function cutNetwork() {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  return () => (globalThis.fetch = realFetch);
}

// What `act` gives must not be awaited after a synchronous step, so these give nothing.
export const moveApp = (state) => void act(() => setAppState(state));

export const hear = (event, ...payload) => void act(() => void socket.emit(event, ...payload));

export const hearOf = (reservation) =>
  hear("reservation:changed", { id: reservation.id, reservation });

/** Finds and acts in one step: after an `await`, a reply may have replaced or locked the control. */
const onceEnabled = (find, use) =>
  waitFor(() => {
    const control = find();
    expect(control).toBeEnabled();
    use(control);
  });

export const tap = (name, role = "button") =>
  onceEnabled(() => screen.getAllByRole(role, { name }).at(-1), fireEvent.press);

export const press = (testID) => onceEnabled(() => screen.getByTestId(testID), fireEvent.press);

export const type = (label, text) =>
  onceEnabled(
    () => screen.getByLabelText(label),
    (field) => fireEvent.changeText(field, text)
  );

export const expectText = (text) => waitFor(() => expect(screen.getByText(text)).toBeVisible());

/** For a test that counts renders, which the turn of a minute adds to. */
export function restartMinute() {
  useClock.setState(({ minute, offsets }) => clockAt(minute, offsets));
}

export const textsOf = (testID) =>
  screen.queryAllByTestId(testID, DRAWN).map(({ props }) => props.children);

export const expectTexts = (testID, ...texts) =>
  waitFor(() => expect(textsOf(testID)).toEqual(texts));

export const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
