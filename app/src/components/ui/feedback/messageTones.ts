import type { IconName } from '../content/Icon';

export type MessageTone = 'info' | 'success' | 'warning' | 'error';

export const messageIcons: Record<MessageTone, IconName> = {
  info: 'info-outline',
  success: 'check',
  warning: 'warning-amber',
  error: 'error-outline',
};
