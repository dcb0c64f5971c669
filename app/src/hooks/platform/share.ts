import { Share } from 'react-native';
import { withSystemSheet } from '@/services/lock/systemSheets';

export type ShareText = (title: string, text: string) => Promise<void>;

/** Opens the system's share sheet. Undefined where there is none. */
export const shareText: ShareText | undefined = async (title, text) => {
  await withSystemSheet(() =>
    Share.share({ title, message: text }, { subject: title }),
  );
};
