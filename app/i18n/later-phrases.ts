// A phone has every phrase from the start.
export {};
