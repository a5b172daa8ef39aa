import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { LoungeApp } from "@/App";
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

export async function launchAs({ member }) {
  await signIn(SERVER, { email: member.email, password: PASSWORD });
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

export const moveApp = (state) => act(() => setAppState(state));

export const hear = (event, ...payload) => act(() => void socket.emit(event, ...payload));

export const hearOf = (reservation) =>
  hear("reservation:changed", { id: reservation.id, reservation });

export async function tap(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const textsOf = (testID) =>
  screen.queryAllByTestId(testID, DRAWN).map(({ props }) => props.children);

export const expectTexts = (testID, ...texts) =>
  waitFor(() => expect(textsOf(testID)).toEqual(texts));

export const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
