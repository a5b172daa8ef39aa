function unlessDismissed(error: unknown): void {
  if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
}

export const shareLink =
  "share" in navigator
    ? (url: string): Promise<unknown> => navigator.share({ url }).catch(unlessDismissed)
    : undefined;
