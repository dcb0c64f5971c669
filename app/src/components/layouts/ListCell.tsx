import type { ComponentType } from 'react';

/** FlashList's own cell container serves a phone, whose screen readers order views by position. */
export const ListCell: ComponentType | undefined = undefined;
