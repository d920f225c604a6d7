export function StandbyScreen() {
  return null;
}
