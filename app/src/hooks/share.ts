import { Share } from 'react-native';

export type ShareText = (title: string, text: string) => Promise<void>;

/** Opens the system's share sheet. Undefined where there is none. */
export const shareText: ShareText | undefined = async (title, text) => {
  await Share.share({ title, message: text }, { subject: title });
};
