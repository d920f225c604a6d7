export function TripOpener() {
  return null;
}
