import type { PropsWithChildren, ReactElement } from "react";
import { Box } from "@/components/common/Elements";

// In a browser a closed tab or a covered screen would stay painted, and in reach of the Tab key.
// Hidden like this it keeps its layout, which `display: none` would have to build again.
export const screenPage = ({ children }: PropsWithChildren): ReactElement => (
  <Box className="flex-1 web:[[aria-hidden=true]_&]:invisible web:[[aria-hidden=true]_&]:[content-visibility:hidden]">
    {children}
  </Box>
);
