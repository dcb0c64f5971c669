import { parseInput } from '@noticebook/domain';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** Request schemas refuse as a command's input schema does. Response schemas only feed OpenAPI. */
export function registerSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => ({
    value: parseInput(schema, input),
  }));
  app.setSerializerCompiler(() => body => JSON.stringify(body));
}
