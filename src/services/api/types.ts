import type { components } from '@/services/api/schema';

/** The server's request and response bodies by name, such as `Schemas['UserResponse']`. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
