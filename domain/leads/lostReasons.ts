/** Stored as these codes, so that Reports count them across languages. Any other reason is typed text. */
export const LOST_REASONS = [
  'price',
  'competitor',
  'noResponse',
  'notInterested',
  'timing',
  'notQualified',
] as const;
export type LostReason = (typeof LOST_REASONS)[number];
