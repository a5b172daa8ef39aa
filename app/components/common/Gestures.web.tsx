import type { PropsWithChildren, ReactNode } from "react";

// A browser's own pull-down reloads the page, so there a sheet closes by its button or backdrop.
const asItIs = ({ children }: PropsWithChildren): ReactNode => children;

export { asItIs as GestureRoot, asItIs as PullDown };
