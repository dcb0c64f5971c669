import {
  accountEditSchema,
  accountSchema,
  deviceListSchema,
  idSchema,
  passwordChangeSchema,
  Refusal,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { changePassword } from './changePassword';
import { listDevices } from './devices';
import { revokeSession } from './sessions';
import { getAccount, updateTeacher } from './teachers';

const tags = ['account'];

export const accountRoutes: FastifyPluginAsyncZod = async app => {
  const { database } = app;

  app.get(
    '/account',
    {
      schema: {
        operationId: 'getAccount',
        summary: "Get the signed-in teacher's account",
        tags,
        response: { 200: accountSchema },
      },
    },
    ({ session }) => getAccount(database, session),
  );

  app.patch(
    '/account',
    {
      schema: {
        operationId: 'updateAccount',
        summary: 'Change the display name',
        tags,
        body: accountEditSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ session, body: { displayName } }) => {
      await updateTeacher(database, session.teacherId, { displayName });
      return getAccount(database, session);
    },
  );

  app.put(
    '/account/password',
    {
      schema: {
        operationId: 'changePassword',
        summary: 'Set a new password and sign the other devices out',
        tags,
        body: passwordChangeSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ session, body, ip }) => {
      await changePassword(database, { ...body, session, ipAddress: ip });
      return {};
    },
  );

  app.get(
    '/account/devices',
    {
      schema: {
        operationId: 'listDevices',
        summary: 'List the signed-in devices',
        tags,
        response: { 200: deviceListSchema },
      },
    },
    async ({ session }) => ({ items: await listDevices(database, session) }),
  );

  app.delete(
    '/account/devices/:id',
    {
      schema: {
        operationId: 'revokeDevice',
        summary: "Revoke a device's bearer token",
        tags,
        params: z.object({ id: idSchema }),
        response: { 200: z.object({}) },
      },
    },
    async ({ session: { teacherId }, params: { id } }) => {
      const isRevoked = await revokeSession(database, { id, teacherId });
      if (!isRevoked)
        throw new Refusal('notFound', 'id: no device has this id', {
          field: 'id',
        });
      return {};
    },
  );
};
