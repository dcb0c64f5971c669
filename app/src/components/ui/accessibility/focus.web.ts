const TAB_STOP_SELECTOR = '[tabindex="0"]';

/** Focuses `element`, or its first invalid or else first control. A text field inside it keeps focus. */
export function moveFocus(element: HTMLElement): void {
  if (element.querySelector('input:focus')) return;
  const target =
    element.querySelector<HTMLElement>(
      `[aria-invalid=true] ${TAB_STOP_SELECTOR}`,
    ) ??
    element.querySelector<HTMLElement>(TAB_STOP_SELECTOR) ??
    element;
  target.focus({ preventScroll: true });
}

/** False while focus is on nothing, on a covered screen, or in a menu or list that opens screens. */
export function isFocusOnScreen(): boolean {
  const { activeElement, body } = document;
  return (
    activeElement !== body && !activeElement?.closest('[aria-hidden=true], nav')
  );
}

/** Moves focus to a screen's heading, unless one of its inputs or a dialog has taken it. */
export function focusHeading(heading: HTMLElement): void {
  if (isFocusOnScreen()) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

export function scrollToView(element: HTMLElement): void {
  element.scrollIntoView({ block: 'start' });
}
