import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListItemFrameProps } from './listItemFrameProps';

/** The control that had the document's focus when its cell was recycled. */
let displacedFocus:
  { itemId: string; control: HTMLElement; controlIndex: number } | undefined;

function listControls(frame: Element): HTMLElement[] {
  return Array.from(
    frame.querySelectorAll<HTMLElement>('button, input, [tabindex]'),
  );
}

function recordFocus(frame: Element, itemId: string): void {
  if (!frame.contains(document.activeElement)) return;
  const controls = listControls(frame);
  const control = controls.find(other => other === document.activeElement);
  displacedFocus = control && {
    itemId,
    control,
    controlIndex: controls.indexOf(control),
  };
}

/** Takes the focus from a cell that now shows another item, and returns it to one that shows the item again. */
function transferFocus(frame: Element, itemId: string): void {
  const { activeElement } = document;
  if (!displacedFocus || !(activeElement instanceof HTMLElement)) return;
  if (displacedFocus.itemId === itemId) {
    if (activeElement === document.body)
      listControls(frame)[displacedFocus.controlIndex]?.focus({
        preventScroll: true,
      });
    displacedFocus = undefined;
  } else if (
    activeElement === displacedFocus.control &&
    frame.contains(activeElement)
  )
    activeElement.blur();
}

/** Wraps the content of a List's cell. The focus stays with its item, rather than with a cell that now shows another. */
export function ListItemFrame({
  itemId,
  style,
  children,
}: ListItemFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  useLayoutEffect(() => {
    const frame = frameRef.current;
    if (!(frame instanceof Element)) return;
    transferFocus(frame, itemId);
    return () => recordFocus(frame, itemId);
  }, [itemId]);
  return (
    <View ref={frameRef} style={style}>
      {children}
    </View>
  );
}
