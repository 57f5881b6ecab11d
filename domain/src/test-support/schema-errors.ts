import type { z } from 'zod';

/** The messages with which `schema` rejects `input`. Empty if `input` is valid. */
export function listErrorMessages(schema: z.ZodType, input: unknown): string[] {
  return listIssues(schema, input).map((issue) => issue.message);
}

/** The message of each invalid field of `input`, by its dotted path. */
export function getFieldErrors(schema: z.ZodType, input: unknown): Record<string, string> {
  return Object.fromEntries(listIssues(schema, input).map((issue) => [issue.path.join('.'), issue.message]));
}

function listIssues(schema: z.ZodType, input: unknown): z.core.$ZodIssue[] {
  return schema.safeParse(input).error?.issues ?? [];
}
