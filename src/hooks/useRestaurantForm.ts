import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '@/adapters/adapters';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { cacheEditedRestaurant, useLikelyDuplicates } from '@/hooks/useStaffRestaurants';
import { useVersionedForm, type VersionedForm } from '@/hooks/useVersionedForm';
import {
  restaurantSchema,
  toRestaurantFormValues,
  type RestaurantFormOutput,
  type RestaurantFormValues,
} from '@/schemas/restaurant';
import {
  createRestaurant,
  fetchStaffRestaurant,
  setRestaurantPhoto,
  updateRestaurant,
  type StaffRestaurant,
} from '@/services/staffRestaurants';
import { parseCoordinate } from '@/utils/coordinateText';

interface RestaurantForm extends VersionedForm<RestaurantFormValues, RestaurantFormOutput> {
  /** True if the last save stored the fields and then failed on the photo. */
  hasPhotoFailed: boolean;
  /** Nearby restaurants whose name resembles the typed one. */
  duplicates: StaffRestaurant[];
}

/** The form that edits `restaurant`, or creates one when it is undefined. */
export function useRestaurantForm(
  restaurant: StaffRestaurant | undefined,
  onSaved: (id: string) => void
): RestaurantForm {
  const queryClient = useQueryClient();
  const { photoStorage } = useAdapters();
  // A retry after a failed photo must neither create a second record nor conflict with this save.
  const savedRef = useRef(restaurant);
  const [savedId, setSavedId] = useState(restaurant?.id);
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);

  async function savePhoto(id: string, uri: string | null): Promise<void> {
    try {
      const photo = uri === null ? null : await photoStorage.createUploadPart(uri);
      cacheEditedRestaurant(queryClient, await setRestaurantPhoto(id, photo));
    } catch (error) {
      setHasPhotoFailed(true);
      throw error;
    }
  }

  async function save(output: RestaurantFormOutput, version: number): Promise<void> {
    const { position, photoChange, ...fields } = output;
    const body = { ...fields, ...position };
    const previous = savedRef.current;
    setHasPhotoFailed(false);
    const saved = previous
      ? await updateRestaurant(previous.id, {
          ...body,
          version: Math.max(version, previous.version),
        })
      : await createRestaurant(body);
    savedRef.current = saved;
    setSavedId(saved.id);
    cacheEditedRestaurant(queryClient, saved);
    if (photoChange) await savePhoto(saved.id, photoChange.uri);
  }

  const versionedForm = useVersionedForm({
    resolver: zodResolver(restaurantSchema),
    initial: { values: toRestaurantFormValues(restaurant), version: restaurant?.version ?? 0 },
    save,
    fetchLatest: async () => {
      const latest = await fetchStaffRestaurant(savedRef.current!.id);
      cacheEditedRestaurant(queryClient, latest);
      return { values: toRestaurantFormValues(latest), version: latest.version };
    },
    onSaved: () => onSaved(savedRef.current!.id),
  });

  const { control } = versionedForm.form;
  const name = useDebouncedValue(useWatch({ control, name: 'name' }).trim());
  const position = parseCoordinate(useDebouncedValue(useWatch({ control, name: 'position' })));
  const duplicates = useLikelyDuplicates(
    name && position ? { name, ...position, excludeId: savedId } : null
  );

  return { ...versionedForm, hasPhotoFailed, duplicates };
}
