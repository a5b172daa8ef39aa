import type { ReactNode } from "react";
import type { FormElementProps } from "./FormElement";

export const SUBMITS_ITSELF: boolean = true;

/** A browser offers to save a password when a form is submitted. Any AppButton inside submits it. */
export function FormElement({ onSubmit, children }: FormElementProps): ReactNode {
  return (
    <form
      method="post"
      noValidate
      style={{ display: "contents" }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
    </form>
  );
}
