const LONGEST_MS = 3000;

let end: () => void;

/** On a device that has no list yet, tonight's has the wifi and the processor to itself until this. */
export const afterHeadStart = new Promise<void>((resolve) => {
  end = resolve;
  setTimeout(resolve, LONGEST_MS);
});

export const endHeadStart = (): void => end();
