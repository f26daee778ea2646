import { screen } from '@testing-library/react-native';

// Constraints that iOS and Android enforce and the test renderer does not.

function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

export const isModalLayer = (node) => node.type === 'Modal' || node.type === 'RNSFullWindowOverlay';

function findOutermostLayers(nodes) {
  return nodes.flatMap((node) => (isModalLayer(node) ? [node] : findOutermostLayers(node.children ?? [])));
}

function assertPresentableOnIos(nodes, isInWindowOverlay = false) {
  const layers = findOutermostLayers(nodes);
  const modalCount = layers.filter(({ type }) => type === 'Modal').length;
  if (modalCount > 1) throw new Error(`${modalCount} sibling Modals are mounted; iOS presents only one.`);
  if (modalCount > 0 && isInWindowOverlay)
    throw new Error('A Modal is mounted in a FullWindowOverlay, which covers it.');
  for (const layer of layers) assertPresentableOnIos(layer.children, layer.type !== 'Modal');
}

export function assertNativeConstraints() {
  const rootNodes = [screen.toJSON() ?? []].flat();
  const bareStrings = rootNodes.flatMap(findBareStrings);
  if (bareStrings.length > 0)
    throw new Error(`Strings rendered outside <Text>: ${JSON.stringify(bareStrings)}`);
  assertPresentableOnIos(rootNodes);
}
