import type { webhooks as english } from '../en/webhooks';
import type { Translation } from '../Translation';

export const webhooks: Translation<typeof english> = {};
