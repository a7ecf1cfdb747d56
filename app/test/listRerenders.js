import { screen } from 'expo-router/testing-library';

/**
 * Runs `action`, and resolves to the component name at the root of each subtree that re-rendered.
 * A parent that renders gives its children new props objects, even when the values are equal.
 */
export async function listRerenders(action) {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  const hasNewProps = (element) => previousProps.get(element) !== element.props;
  return listElements()
    .filter((element) => hasNewProps(element) && !hasNewProps(element.parent))
    .map(({ type }) => type.displayName ?? type.name ?? type);
}
