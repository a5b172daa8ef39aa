import { io } from "socket.io-client";
import { expect, onTestFinished, vi } from "vitest";
import { PASSWORD } from "@testing/fixtures";
import { InProcessGateway } from "./in-process-gateway";

const bytesOf = (texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);

/** With Android's limits: 6 MB in all, and 2 MB for a value to be read back. */
function androidStorage(values) {
  return {
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async getItem(key) {
      if (bytesOf([values.get(key) ?? ""]) > 2e6) throw new Error("Row too big");
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (bytesOf([...new Map(values).set(key, value).values()]) > 6e6) throw new Error("Full");
      values.set(key, value);
    },
  };
}

function mockDevice(device, deliver) {
  const unheard = () => () => {};
  vi.resetModules();
  vi.doMock("@react-native-async-storage/async-storage", () => ({
    default: androidStorage(device.stored),
  }));
  vi.doMock("expo-localization", () => ({ getLocales: () => [] }));
  vi.doMock("expo-crypto", () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
  vi.doMock("@/services/haptics", () => ({ buzz() {} }));
  vi.doMock("@/services/screen-lock", () => ({ keepScreenOn: async () => {} }));
  vi.doMock("@/services/wake-ups", () => ({
    isInForeground: () => true,
    onForeground: unheard,
    onBackground: unheard,
    onNetworkChange: unheard,
  }));
  vi.doMock("@/services/push/gateway", () => ({ createPushGateway: () => device.gateway }));
  vi.doMock("@/utils/faults", async (original) => {
    const faults = await original();
    const reportFault = (thrown) => {
      if (!(thrown instanceof faults.ExpectedFailure)) device.faults.push(thrown);
    };
    return { ...faults, reportFault };
  });
  vi.doMock("socket.io-client", () => ({
    io(...settings) {
      const socket = (device.socket = io(...settings));
      const on = socket.on.bind(socket);
      const heldBack = (listener) => (change) => {
        const connection = socket.id;
        deliver(() => socket.id === connection && listener(change));
      };
      socket.on = (event, listener) =>
        on(event, event.endsWith(":changed") ? heldBack(listener) : listener);
      return socket;
    },
  }));
}

/**
 * The app's real stores, client and socket, with no screen. Each call loads its own copy of them,
 * so calls must not overlap. `deliver` may hold back an event, which is lost with its connection.
 * The test fails if `faults` holds anything at its end.
 */
export async function headlessDevice({ stored = new Map(), deliver = (hand) => hand() } = {}) {
  const device = { stored, gateway: new InProcessGateway(), faults: [], toasts: [] };
  mockDevice(device, deliver);
  Object.assign(
    device,
    await import("@/actions/session"),
    await import("@/actions/preferences"),
    await import("@/actions/reservations"),
    await import("@/actions/parties"),
    await import("@/actions/walk-ins"),
    await import("@/actions/waiting"),
    await import("@/actions/settings"),
    await import("@/actions/stored-drafts"),
    await import("@/actions/guests"),
    await import("@/stores/status-choice"),
    await import("@/stores/walk-in-choice"),
    await import("@/stores/reservations"),
    await import("@/stores/preferences"),
    await import("@/stores/connection"),
    await import("@/stores/clock"),
    await import("@/stores/toast"),
    await import("@/sync/session"),
    await import("@/stores/session")
  );
  // As a host who reads each toast at once.
  device.useShownToast.subscribe(({ toast }) => {
    if (!toast) return;
    device.toasts.push(toast);
    device.dismissToast();
  });
  device.shown = () => device.useReservations.getState();
  /** Gives what is on the disk at this instant. Nothing that the app does afterwards reaches that. */
  device.kill = () => {
    const disk = new Map(stored);
    device.currentSession()?.dispose();
    return disk;
  };
  onTestFinished(() => {
    device.kill();
    expect(device.faults).toEqual([]);
  });
  return device;
}

export const caughtUp = (device) =>
  new Promise((resolve) => device.currentSession().on("caughtUp", resolve));

export async function signedInDevice({ url, member }, { via = { url }, ...options } = {}) {
  const device = await headlessDevice(options);
  await device.signIn(via.url, { email: member.email, password: PASSWORD });
  await caughtUp(device);
  return device;
}

export async function launchedDevice(stored, options) {
  const device = await headlessDevice({ ...options, stored });
  await device.restorePreferences();
  await device.resumeSession();
  return device;
}

export const storedText = ({ stored }) => [...stored.values()].join();
