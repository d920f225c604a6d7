export function TripDaysScreen() {
  return null;
}
