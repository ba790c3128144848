/** These differ in the steps that connect them. Every address takes every kind of request. */
export const PORTAL_KINDS = ['indiaMart', 'justDial', 'googleAds', 'managed', 'zapier'] as const;
export type PortalKind = (typeof PORTAL_KINDS)[number];

export const PORTAL_NAMES = {
  indiaMart: 'IndiaMART',
  justDial: 'JustDial',
  googleAds: 'Google Ads',
  zapier: 'Zapier',
} as const;

export const MOST_ADDRESSES = 30;

/** Why a request to a live address made no lead. */
export type PostFault = 'badFields' | 'tooLarge' | 'wrongType' | 'flood';

/** `inboundAddresses/{id}`: where one portal posts its leads. Its key is stored only as a hash. */
export interface InboundAddress {
  id: string;
  kind: PortalKind;
  name: string;
  source: string;
  /** The key's last four characters, by which an Admin can tell it from another. */
  keyEnd: string;
  createdAt: number;
  lastLeadAt: number | null;
  lastRefusal: PostFault | null;
  lastRefusalAt: number | null;
}
