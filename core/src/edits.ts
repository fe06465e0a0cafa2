import { difference, isEqual, pickBy, union } from 'es-toolkit';
import { z } from 'zod';

/** The fields that a form changed. Sending only these lets a concurrent change to the others survive. */
export function pickEditedFields<Values extends object>(
  initial: Record<string, unknown>,
  edited: Values,
): Partial<Values> {
  return pickBy(edited, (value, name) => !isEqual(value, initial[name]));
}

/** A change to a list of ids that leaves its other items alone. */
export interface ListEdit {
  added: string[];
  removed: string[];
}

export function createListEditSchema<List extends z.ZodType<string[]>>(
  listSchema: List,
): z.ZodObject<{ added: List; removed: List }> {
  return z.object({ added: listSchema, removed: listSchema });
}

export function getListEdit(initialIds: string[], editedIds: string[]): ListEdit {
  return { added: difference(editedIds, initialIds), removed: difference(initialIds, editedIds) };
}

export function applyListEdit(ids: string[], edit: ListEdit | undefined): string[] {
  return edit ? union(difference(ids, edit.removed), edit.added) : ids;
}
