export function AlertMapScreen() {
  return null;
}
