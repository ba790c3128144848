import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof english> = {};
