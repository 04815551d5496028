export async function saveMarkdown(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/markdown;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the blob some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

// Closing the share sheet rejects, and is no fault.
export const shareLink =
  'share' in navigator
    ? (url: string): void => void navigator.share({ url }).catch(() => {})
    : null;

/** A download is the user's own file. */
export function forgetExport(): void {}
