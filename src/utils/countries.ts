import type { Schemas } from '@/services/api/types';

export type CountryCode = Schemas['Country'];

export interface Country {
  code: CountryCode;
  name: string;
  /** The geographic centre, in WGS-84. */
  center: { latitude: number; longitude: number };
}

export const DEFAULT_COUNTRY_CODE: CountryCode = 'SG';
export const PRE_ORDER_COUNTRY_CODE: CountryCode = 'SG';

export const COUNTRIES: Record<CountryCode, Country> = {
  SG: { code: 'SG', name: 'Singapore', center: { latitude: 1.35, longitude: 103.82 } },
  MY: { code: 'MY', name: 'Malaysia', center: { latitude: 4.21, longitude: 101.98 } },
  ID: { code: 'ID', name: 'Indonesia', center: { latitude: -2.5, longitude: 118 } },
  CN: { code: 'CN', name: 'China', center: { latitude: 35.86, longitude: 104.2 } },
  JP: { code: 'JP', name: 'Japan', center: { latitude: 36.2, longitude: 138.25 } },
  KR: { code: 'KR', name: 'South Korea', center: { latitude: 36.4, longitude: 127.8 } },
  VN: { code: 'VN', name: 'Vietnam', center: { latitude: 16.05, longitude: 107.5 } },
  AU: { code: 'AU', name: 'Australia', center: { latitude: -25.27, longitude: 133.78 } },
  US: { code: 'US', name: 'United States', center: { latitude: 39.83, longitude: -98.58 } },
};

/** In the order that pickers list them. */
export const COUNTRY_LIST = Object.values(COUNTRIES);
