import { idSchema, recordSchemas, type Resource } from '@noticebook/domain';
import { z } from 'zod';

export function buildResponseSchema(resource: Resource): z.ZodType<object> {
  return z.object({ ...recordSchemas[resource].shape, teacherId: idSchema });
}

export function addTeacherId<Row extends object>(
  record: Row,
  teacherId: string,
): Row & { teacherId: string } {
  return { ...record, teacherId };
}
