export function BestDepartureScreen() {
  return null;
}
