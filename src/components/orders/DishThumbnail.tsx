import type { ReactElement } from 'react';

import { Thumbnail } from '@/components/ui';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { getDishArtwork } from '@/utils/dishArtwork';

interface DishThumbnailProps {
  /** A menu item, or an order's line. */
  dish: { name: string; category?: string; photoUrl?: string | null };
  size?: number;
}

export function DishThumbnail({ dish, size }: DishThumbnailProps): ReactElement {
  const photo = dish.photoUrl && resolveApiUrl(dish.photoUrl);
  return <Thumbnail {...getDishArtwork(dish.name, dish.category)} photo={photo} size={size} />;
}
