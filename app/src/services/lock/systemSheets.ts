let openSheetCount = 0;

/** Runs a call that shows a permission, picker, share or passcode sheet, which Android reports as leaving the app. */
export async function withSystemSheet<Result>(
  showSheet: () => Promise<Result>,
): Promise<Result> {
  openSheetCount += 1;
  try {
    return await showSheet();
  } finally {
    openSheetCount -= 1;
  }
}

export function isSystemSheetOpen(): boolean {
  return openSheetCount > 0;
}
