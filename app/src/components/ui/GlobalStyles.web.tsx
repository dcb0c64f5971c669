import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

/**
 * The rules that React Native styles cannot express. The focus ring has a dark and a
 * light band, one of which has 3:1 on any background. `:where` lets a component override it.
 * An input has no light band, which would cover its frame's border.
 * The scroll padding keeps a focused control, and its label, clear of the edges and the floating button.
 * A date input wraps, since it would clip enlarged text.
 */
export function GlobalStyles(): ReactElement {
  const { colors, sizes, space } = useTheme();
  const floatingHeight = sizes.floatingButton + 2 * sizes.pageMargin;
  return (
    <style>{`
      :where(:focus-visible) {
        outline: 2px solid ${colors.heading};
        outline-offset: 2px;
        box-shadow: 0 0 0 2px ${colors.page};
      }
      :where(:is(input, textarea):focus-visible) {
        box-shadow: none;
      }
      :is(button, [aria-checked]):focus-visible {
        z-index: 1;
      }
      :where(h1:focus-visible) {
        outline: none;
        box-shadow: none;
      }
      [role=dialog] div:focus-within {
        scroll-padding: ${space.xxxl}px ${space.lg}px ${space.sm}px;
      }
      main div:focus-within:not([role=grid]) {
        scroll-padding: ${space.xxxl}px ${space.lg}px ${floatingHeight}px;
      }
      input::-webkit-datetime-edit,
      input::-webkit-datetime-edit-fields-wrapper {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      @media (prefers-reduced-motion: reduce) {
        div {
          transition: none !important;
        }
      }
    `}</style>
  );
}
