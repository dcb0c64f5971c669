import type { ShareText } from './share';

async function openShareSheet(title: string, text: string): Promise<void> {
  try {
    await navigator.share({ title, text });
  } catch (error) {
    const isDismissed =
      error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
}

export const shareText: ShareText | undefined =
  'share' in navigator ? openShareSheet : undefined;
