import { afterFrame } from "./after-frame.web";

const LONGEST_MS = 3000;

let end: () => void;
let noteDraw: () => void;

/** On a device that has no list yet, tonight's has the wifi to itself until this. */
export const afterFirstList = new Promise<void>((resolve) => {
  end = resolve;
  setTimeout(resolve, LONGEST_MS);
});

const afterFirstDraw = new Promise<void>((resolve) => (noteDraw = resolve));

/** The first rows have the processor to themselves until this. */
export const afterHeadStart: Promise<void> = Promise.all([afterFirstList, afterFirstDraw]).then(
  afterFrame
);

export const endHeadStart = (): void => end();

export const noteFirstDraw = (): void => noteDraw();
