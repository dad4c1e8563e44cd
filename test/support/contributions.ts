import { enqueueContribution } from '@/services/uploadQueue/queueEntries';

import type { FakeAdapters } from './fakeAdapters';
import { createPage, type Replies } from './fakeNetwork';
import { BARCODE } from './products';

export function buildContribution(overrides = {}) {
  return {
    id: 'a',
    barcode: BARCODE,
    productName: null,
    photos: [
      { url: '/contributions/a/photos/1', label: 'front' },
      { url: '/contributions/a/photos/2', label: 'ingredients' },
    ],
    state: 'uploaded',
    reviewerNote: null,
    createdAt: '2027-01-06T04:00:00Z',
    ...overrides,
  };
}

/** Queues one front photo, which is stored as `<id>-0.jpg`. */
export function enqueuePhoto({ photoStorage }: FakeAdapters, id: string, userId = 'user-1') {
  const photos = [{ uri: `file:///cache/${id}.jpg`, label: 'front' as const }];
  return enqueueContribution({ id, userId, barcode: BARCODE, photos }, photoStorage);
}

/** The contributor's endpoints for `ids`, with the server's state in `states`. */
export function createContributionServer(ids: string[]) {
  const states = new Map<string, string>();
  const describe = (id: string) => buildContribution({ id, state: states.get(id) });
  const replies: Replies = {
    'GET /contributions': () =>
      createPage([...states.keys()].map(describe).filter(({ state }) => state !== 'draft')),
    'POST /contributions': ({ body: { id } }) => {
      states.set(id, states.get(id) ?? 'draft');
      return describe(id);
    },
  };
  for (const id of ids) {
    replies[`POST /contributions/${id}/photos`] = () => {
      states.set(id, 'uploaded');
      return describe(id);
    };
    replies[`DELETE /contributions/${id}`] = () => void states.delete(id);
  }
  return { states, replies };
}
