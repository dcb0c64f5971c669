import type { FastifyPluginAsync } from 'fastify';
import { downloadRoutes } from './downloadRoutes';
import { removeDeletedMedia } from './mediaCleanup';
import type { MediaStore } from './mediaStore';
import { uploadRoutes } from './uploadRoutes';

export const mediaRoutes: FastifyPluginAsync<{ store: MediaStore }> = async (
  app,
  { store },
) => {
  app.workspaces.onCommit(event => removeDeletedMedia(store, event));
  await app.register(uploadRoutes, { store });
  await app.register(downloadRoutes, { store });
};
