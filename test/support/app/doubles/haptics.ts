export const ImpactFeedbackStyle = {
  Light: 'light',
  Medium: 'medium',
  Heavy: 'heavy',
};
export const NotificationFeedbackType = {
  Success: 'success',
  Warning: 'warning',
  Error: 'error',
};

/** The effects played so far. Unless `isAvailable`, every call rejects. */
export const hapticsState = { effects: [], isAvailable: true };

export function resetHaptics() {
  Object.assign(hapticsState, { effects: [], isAvailable: true });
}

async function playEffect(effect = 'selection') {
  if (!hapticsState.isAvailable) throw new Error('Haptics are not available');
  hapticsState.effects.push(effect);
}

export {
  playEffect as impactAsync,
  playEffect as notificationAsync,
  playEffect as selectionAsync,
};
