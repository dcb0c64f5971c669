import { MEDIA_RESOURCES } from '@noticebook/domain';
import type { FastifyPluginAsync } from 'fastify';
import { downloadRoutes } from './downloads/downloadRoutes';
import { removeDeletedMedia } from './mediaCleanup';
import type { MediaStore } from './store/mediaStore';
import { uploadRoutes } from './uploads/uploadRoutes';

export const mediaRoutes: FastifyPluginAsync<{ store: MediaStore }> = async (
  app,
  { store },
) => {
  app.workspaces.onCommit(event => removeDeletedMedia(store, event));
  await app.register(uploadRoutes, { store });
  for (const resource of MEDIA_RESOURCES)
    await app.register(downloadRoutes, { store, resource });
};
