// A phone has its code and its fonts on the device, so nothing waits for the first rows.
export function endHeadStart(): void {}
