import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@noticebook/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import serverPackage from '../../package.json' with { type: 'json' };

/** Documents every route that is registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Noticebook', version: serverPackage.version },
      servers: [{ url: app.settings.publicUrl }],
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(input) {
      const schema: FastifySchema = {
        security: input.route.config?.isPublic ? [] : [{ bearerToken: [] }],
        ...input.schema,
        response: {
          '4xx': errorResponseSchema.describe('The request was refused'),
          ...(input.schema?.response as object | undefined),
        },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  app.get(
    '/openapi.json',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getOpenApiDocument',
        summary: 'Get this document',
        tags: ['server'],
        response: { 200: z.looseObject({ openapi: z.string() }) },
      },
    },
    async () => app.swagger(),
  );
}
