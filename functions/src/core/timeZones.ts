const HOME_ZONE = 'Asia/Kolkata';

/** A phone's name for its zone, or India's if this server does not know that name. */
export function knownTimeZone(timeZone: string): string {
  try {
    return Intl.DateTimeFormat('en', { timeZone }) && timeZone;
  } catch (error) {
    if (error instanceof RangeError) return HOME_ZONE;
    throw error;
  }
}
