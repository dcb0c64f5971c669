import { screen } from '@testing-library/react-native';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function isHidden({ props }) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants'
  );
}

function listExposedViews(node) {
  if (typeof node === 'string' || isHidden(node)) return [];
  const descendants = node.children.flatMap(listExposedViews);
  return typeof node.type === 'string' ? [node, ...descendants] : descendants;
}

/** Pressability gives each pressable view an `onClick`. */
function isControl({ type, props }) {
  return type === 'TextInput' || props.onClick !== undefined;
}

function getName(view) {
  return (
    view.props['aria-label'] ??
    view.props.accessibilityLabel ??
    listExposedViews(view)
      .flatMap(({ children }) => children)
      .filter(child => typeof child === 'string')
      .join(' ')
  );
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible) ||
    hasAccessibleAncestor(parent)
  );
}

function listViewFaults(view) {
  const { type, props } = view;
  const role = props.role ?? props.accessibilityRole;
  const faults = isControl(view)
    ? {
        'has no name': !getName(view),
        'has no role': type !== 'TextInput' && !role,
        'has no checked state':
          CHECKABLE_ROLES.includes(role) &&
          props.accessibilityState.checked === undefined,
        'is hidden from VoiceOver by an accessible ancestor':
          hasAccessibleAncestor(view),
      }
    : {
        'may be flattened, which drops its name':
          ['img', 'progressbar', 'meter'].includes(role) &&
          !props.accessible &&
          props.collapsable !== false,
        'is a live region, which VoiceOver ignores':
          props['aria-live'] ?? props.accessibilityLiveRegion,
      };
  return Object.keys(faults)
    .filter(fault => faults[fault])
    .map(fault => `${role ?? type} "${getName(view)}" ${fault}`);
}

/** What VoiceOver or TalkBack would miss in the rendered tree. */
export function listTreeFaults() {
  return listExposedViews(screen.UNSAFE_root).flatMap(listViewFaults);
}
