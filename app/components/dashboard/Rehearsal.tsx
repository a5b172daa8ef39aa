/** A phone's code is compiled when the app is built, so it has nothing to rehearse. */
export const Rehearsal = (): null => null;
