export function StopsScreen() {
  return null;
}
