import { commandRoutes, commands, type CommandCall } from '@noticebook/domain';
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import set from 'lodash/set';
import { z } from 'zod';
import type { ConflictChoices } from '@/services/store/conflicts';
import {
  CHANGE_FIELDS,
  fieldTypes,
  listFieldSources,
  type ChangeField,
  type FieldType,
  type FieldValues,
} from '../shared/changes/changeFields';

const TYPED_FIELD_TYPES: FieldType[] = ['text', 'longText', 'number'];

/** A text or number of a call's input. */
export interface TypedField {
  field: ChangeField;
  /** The form field's name: the first of `inputPaths`, so that a schema issue shows at the field. */
  name: string;
  /** Items that share a value, such as one caption for several students, are edited together. */
  inputPaths: string[];
  initialText: string;
}

/** The text of each `TypedField` under its name, and the choice for each conflicting field. */
export type ChangeFormValues = FieldValues & {
  choices: ConflictChoices;
};

function isTyped(field: ChangeField): boolean {
  return TYPED_FIELD_TYPES.includes(fieldTypes[field]);
}

function isDefault(value: unknown): boolean {
  return value === false || (typeof value === 'object' && isEmpty(value));
}

export function listTypedFields(call: CommandCall): TypedField[] {
  const sources = listFieldSources(call);
  return CHANGE_FIELDS.filter(isTyped).flatMap(field => {
    const sourcesByText = groupBy(
      sources.filter(({ source }) => source[field] !== undefined),
      ({ source }) => source[field] ?? '',
    );
    return Object.entries(sourcesByText).map(([initialText, group]) => ({
      field,
      name: `${group[0]?.pathPrefix}${field}`,
      inputPaths: group.map(({ pathPrefix }) => pathPrefix + field),
      initialText,
    }));
  });
}

/** The fields that the teacher picked rather than typed. The call's target and a new record's defaults are left out. */
export function listPickedFields(call: CommandCall): ChangeField[] {
  const isEdit = 'was' in call.input;
  const { path } = commandRoutes[call.name];
  return CHANGE_FIELDS.filter(
    field =>
      !isTyped(field) &&
      !path.includes(`:${field}`) &&
      listFieldSources(call).some(
        ({ source }) =>
          source[field] !== undefined && (isEdit || !isDefault(source[field])),
      ),
  );
}

export function buildDefaultValues(
  call: CommandCall,
): Pick<ChangeFormValues, 'choices'> {
  const values = { choices: {} };
  for (const { name, initialText } of listTypedFields(call))
    set(values, name, initialText);
  return values;
}

/** Requires a choice for each of `conflictingFields`, and outputs the call's input with the corrected texts. */
export function createChangeFormSchema(
  call: CommandCall,
  conflictingFields: ChangeField[],
) {
  const inputSchema: z.ZodType = commands[call.name].inputSchema;
  return z
    .looseObject({
      choices: z.object(
        Object.fromEntries(
          conflictingFields.map(field => [
            field,
            z.enum(['submitted', 'stored']),
          ]),
        ),
      ),
    })
    .transform((values): unknown => {
      const input = cloneDeep(call.input);
      for (const { name, inputPaths } of listTypedFields(call)) {
        for (const path of inputPaths) set(input, path, get(values, name));
      }
      return input;
    })
    .pipe(inputSchema) as z.ZodType<FieldValues, ChangeFormValues>;
}
