/** Screens draw their own. Without `header`, a navigator would still load the code of its default. */
export const NO_HEADER = { headerShown: false, header: (): null => null };
