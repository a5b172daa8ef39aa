import type { PropsWithChildren, ReactNode } from "react";

export type FormElementProps = PropsWithChildren<{ onSubmit: () => void }>;

/** Whether the form's button and the return key submit it without being wired to. */
export const SUBMITS_ITSELF: boolean = false;

/** A phone's password manager goes by the fields' `autoComplete` alone. */
export const FormElement = ({ children }: FormElementProps): ReactNode => children;
