import { screen } from '@testing-library/react-native';

// Constraints that iOS and Android enforce and the test renderer does not.

function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

function findOutermostModals(nodes) {
  return nodes.flatMap((node) => (node.type === 'Modal' ? [node] : findOutermostModals(node.children ?? [])));
}

/** A view controller on iOS presents one modal. A second one appears only if it is nested in the first. */
function assertNoSiblingModals(nodes) {
  const modals = findOutermostModals(nodes);
  if (modals.length > 1)
    throw new Error(`${modals.length} sibling modals are mounted; iOS presents only one.`);
  if (modals.length === 1) assertNoSiblingModals(modals[0].children);
}

export function assertNativeConstraints() {
  const rootNodes = [screen.toJSON() ?? []].flat();
  const bareStrings = rootNodes.flatMap(findBareStrings);
  if (bareStrings.length > 0)
    throw new Error(`Strings rendered outside <Text>: ${JSON.stringify(bareStrings)}`);
  assertNoSiblingModals(rootNodes);
}
