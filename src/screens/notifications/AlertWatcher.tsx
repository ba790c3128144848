export function AlertWatcher() {
  return null;
}
