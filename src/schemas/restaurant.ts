import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { StaffRestaurant } from '@/services/staffRestaurants';
import { formatCoordinate, parseCoordinate } from '@/utils/coordinateText';
import { DEFAULT_COUNTRY_CODE, type CountryCode } from '@/utils/countries';
import type { WeeklyHours } from '@/utils/hours';

const optionalText = z.string().transform((text) => text.trim() || null);
const fact = z.boolean().nullable();

/** Checks only that the required fields are filled. Every other rule is the server's. */
export const restaurantSchema = z
  .object({
    name: z.string().trim().min(1, "Enter the restaurant's name"),
    localName: optionalText,
    // The server splits and normalises the list.
    cuisines: z.string().transform((text) => [text]),
    phone: optionalText,
    halalType: z
      .enum(['certified', 'muslim_friendly'])
      .nullable()
      .pipe(z.enum(['certified', 'muslim_friendly'], 'Choose the Halal status')),
    certifier: optionalText,
    certificateNumber: optionalText,
    certExpiry: z.string().nullable(),
    muslimOwned: fact,
    servesAlcohol: fact,
    wholeMenuHalal: fact,
    dataSource: optionalText,
    country: z.custom<CountryCode>(),
    city: optionalText,
    address: optionalText,
    position: z
      .string()
      .transform(parseCoordinate)
      .pipe(
        z.object(
          { lat: z.number(), lng: z.number() },
          'Tap the map, or enter latitude and longitude, such as 1.3052, 103.8596'
        )
      ),
    timezone: z.string().nullable(),
    hours: z.custom<WeeklyHours | null>(),
    isPartner: z.boolean(),
    // Null keeps the stored photo, and a null `uri` removes it.
    photoChange: z.object({ uri: z.string().nullable() }).nullable(),
  })
  .refine(({ halalType, certifier }) => halalType !== 'certified' || certifier !== null, {
    path: ['certifier'],
    error: 'Enter who certified this restaurant',
    // By default a refinement is skipped while another field is invalid.
    when: () => true,
  });

export type RestaurantFormValues = z.input<typeof restaurantSchema>;
export type RestaurantFormOutput = z.output<typeof restaurantSchema>;
export type RestaurantFormControl = Control<RestaurantFormValues, unknown, RestaurantFormOutput>;

/** Without `restaurant`, the values of a new one, whose Halal status and facts are unset. */
export function toRestaurantFormValues(restaurant?: StaffRestaurant): RestaurantFormValues {
  return {
    name: restaurant?.name ?? '',
    localName: restaurant?.localName ?? '',
    cuisines: restaurant?.cuisines.join(', ') ?? '',
    phone: restaurant?.phone ?? '',
    halalType: restaurant?.halalType ?? null,
    certifier: restaurant?.certifier ?? '',
    certificateNumber: restaurant?.certificateNumber ?? '',
    certExpiry: restaurant?.certExpiry ?? null,
    muslimOwned: restaurant?.muslimOwned ?? null,
    servesAlcohol: restaurant?.servesAlcohol ?? null,
    wholeMenuHalal: restaurant?.wholeMenuHalal ?? null,
    dataSource: restaurant?.dataSource ?? '',
    country: restaurant?.country ?? DEFAULT_COUNTRY_CODE,
    city: restaurant?.city ?? '',
    address: restaurant?.address ?? '',
    position: restaurant ? formatCoordinate(restaurant) : '',
    timezone: restaurant?.timezone ?? null,
    hours: restaurant?.hours ?? null,
    isPartner: restaurant?.isPartner ?? false,
    photoChange: null,
  };
}
