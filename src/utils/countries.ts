import type { Coordinate } from '@/adapters/location/location';
import type { Schemas } from '@/services/api/types';

export type CountryCode = Schemas['Country'];

interface Country {
  code: CountryCode;
  name: string;
  /** The geographic centre, in WGS-84. */
  center: Coordinate;
}

export const DEFAULT_COUNTRY_CODE: CountryCode = 'SG';
export const PRE_ORDER_COUNTRY_CODE: CountryCode = 'SG';

export const COUNTRIES: Record<CountryCode, Country> = {
  SG: { code: 'SG', name: 'Singapore', center: { lat: 1.35, lng: 103.82 } },
  MY: { code: 'MY', name: 'Malaysia', center: { lat: 4.21, lng: 101.98 } },
  ID: { code: 'ID', name: 'Indonesia', center: { lat: -2.5, lng: 118 } },
  CN: { code: 'CN', name: 'China', center: { lat: 35.86, lng: 104.2 } },
  JP: { code: 'JP', name: 'Japan', center: { lat: 36.2, lng: 138.25 } },
  KR: { code: 'KR', name: 'South Korea', center: { lat: 36.4, lng: 127.8 } },
  VN: { code: 'VN', name: 'Vietnam', center: { lat: 16.05, lng: 107.5 } },
  AU: { code: 'AU', name: 'Australia', center: { lat: -25.27, lng: 133.78 } },
  US: { code: 'US', name: 'United States', center: { lat: 39.83, lng: -98.58 } },
};

/** In the order that pickers list them. */
export const COUNTRY_LIST = Object.values(COUNTRIES);
