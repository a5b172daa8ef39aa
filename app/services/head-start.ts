// A phone has its code and its fonts on the device, so nothing waits for the first rows.
export const afterHeadStart: Promise<void> = Promise.resolve();

export function endHeadStart(): void {}
