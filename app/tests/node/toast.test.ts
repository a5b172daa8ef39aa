import { beforeEach, expect, test } from "vitest";
import { dismissToast, showToast, useShownToast } from "@/stores/toast";

function readAll() {
  const texts = [];
  for (; useShownToast.getState().toast; dismissToast())
    texts.push(useShownToast.getState().toast.text);
  return texts;
}

beforeEach(() => void readAll());

test("a calm toast gives way to the next, and bad news waits to be read", () => {
  showToast({ text: "Anna arrived" });
  showToast({ text: "Bora failed", tone: "alert", subject: "bora" });
  showToast({ text: "Can arrived" });
  showToast({ text: "Deniz failed", tone: "alert", subject: "deniz" });
  showToast({ text: "Emre arrived" });
  expect(readAll()).toEqual(["Bora failed", "Deniz failed", "Emre arrived"]);
});

test("what turned out replaces the doubt about the same record", () => {
  showToast({ text: "Bora not sure", tone: "over", subject: "bora" });
  showToast({ text: "Bora saved", subject: "bora" });
  expect(readAll()).toEqual(["Bora saved"]);
});
