import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { queryOptionalRow } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import { definePublicRoute } from '../http/route.js';
import { THUMBNAIL_KEY_PATTERN } from './thumbnails.js';

export const thumbnailRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/thumbnails/{key}',
    summary: 'Get a thumbnail',
    params: z.object({ key: z.string().regex(THUMBNAIL_KEY_PATTERN) }),
    content: { type: 'image/webp', schema: z.string().meta({ format: 'binary' }) },
    async handle({ services: { pool, mediaStore }, params, response }) {
      const item = await queryOptionalRow<{ id: string }>(
        pool,
        'SELECT id FROM items WHERE thumbnail_key = $1',
        [params.key],
      );
      if (!item || !(await mediaStore.hasFile(item.id, 'thumbnail.webp'))) {
        throw new ApiError('not_found', 'No thumbnail has this key');
      }
      const image = await readFile(mediaStore.getPath(item.id, 'thumbnail.webp'));
      response
        .type('image/webp')
        .set('Cache-Control', 'private, max-age=31536000, immutable')
        .set('Cross-Origin-Resource-Policy', 'cross-origin')
        .send(image);
    },
  }),
];
