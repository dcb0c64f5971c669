// FlashList's own jestSetup replaces the component with an export that version 2.0 lacks.
// This is the remainder of that setup: fixed measurements, so that the real list renders rows.
import { PHONE_WINDOW } from './window';

const ROW_HEIGHT = 64;
const viewport = { x: 0, y: 0, ...PHONE_WINDOW };

module.exports = {
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => viewport,
  measureFirstChildLayout: () => viewport,
  measureItemLayout: () => ({ ...viewport, height: ROW_HEIGHT }),
};
