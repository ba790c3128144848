export const VENDORS = ['google', 'microsoft', 'meta'] as const;
export type Vendor = (typeof VENDORS)[number];

export interface VendorApp {
  clientId: string;
  clientSecret: string;
}

/** Where the outside services are, and the deployment's keys to them. */
export interface Outside {
  urls: {
    googleConsent: string;
    googleToken: string;
    gmail: string;
    sheets: string;
    drive: string;
    microsoftConsent: string;
    microsoftToken: string;
    microsoftGraph: string;
    metaConsent: string;
    metaGraph: string;
  };
  /** How long a request may wait for its answer. */
  timeout: number;
  /** A vendor is left out if the deployment has no keys for it. */
  apps: Partial<Record<Vendor, VendorApp>>;
  /** What the deployment's Meta app sends when it checks the Lead Ads webhook. */
  leadAdsVerifyToken: string;
}
