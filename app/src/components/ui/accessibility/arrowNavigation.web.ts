import type { KeyboardEvent } from 'react';

const OPTION_SELECTOR =
  ':is([role=tab], [role=radio]):not([aria-disabled=true])';
const SELECTING_GROUP_SELECTOR = '[role=tablist], [role=radiogroup]';
const GROUP_SELECTOR = `${SELECTING_GROUP_SELECTOR}, [role=group], [role=dialog]`;

function getTargetIndex(key: string, index: number): number | undefined {
  return {
    ArrowLeft: index - 1,
    ArrowUp: index - 1,
    ArrowRight: index + 1,
    ArrowDown: index + 1,
    Home: 0,
    End: -1,
  }[key];
}

/**
 * Moves focus among tabs or radios for an arrow key, Home or End. Selection follows
 * only in a `tablist` or `radiogroup`, because selecting a picker's option closes it.
 */
export function navigateOptions(event: KeyboardEvent): void {
  const group = event.currentTarget.closest(GROUP_SELECTOR);
  if (!group || event.altKey || event.ctrlKey || event.metaKey) return;
  const options = Array.from(
    group.querySelectorAll<HTMLElement>(OPTION_SELECTOR),
  );
  const targetIndex = getTargetIndex(
    event.key,
    options.findIndex(option => option === event.currentTarget),
  );
  if (targetIndex === undefined) return;
  event.preventDefault();
  const target = options.at(targetIndex % options.length);
  target?.focus();
  // Pressing a matrix's checked level would clear it.
  if (group.matches(SELECTING_GROUP_SELECTOR) && target?.ariaChecked !== 'true')
    target?.click();
}
