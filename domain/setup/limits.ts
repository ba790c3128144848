export const SETUP_LIMITS = {
  /** Characters in the name of a stage, a custom field or a choice. */
  name: 40,
  stages: 20,
  sources: 100,
  choices: 50,
  daysBefore: 90,
  /** Removed fields count too: their values stay, and firestore.rules lets a lead hold this many. */
  customFieldsEver: 100,
} as const;
