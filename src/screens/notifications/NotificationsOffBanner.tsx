export function NotificationsOffBanner() {
  return null;
}
