import type { integrations as english } from '../en/integrations';
import type { Translation } from '../Translation';

export const integrations: Translation<typeof english> = {};
