import { z } from 'zod';

import type { Decoded, DocumentFormat } from './StoredDocument';

/** Keeps each valid item of `data`, so that one bad record does not discard its collection. */
export function decodeList<Item>(itemSchema: z.ZodType<Item>, data: unknown): Decoded<Item[]> {
  if (!Array.isArray(data)) return { value: [], isComplete: false };
  const items: Item[] = [];
  for (const record of data) {
    const result = itemSchema.safeParse(record);
    if (result.success) items.push(result.data);
  }
  return { value: items, isComplete: items.length === data.length };
}

/** Keeps each valid field of `data`, and takes the others from `initialValue`. */
export function decodeFields<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  initialValue: z.infer<Schema>,
  data: unknown,
): Decoded<z.infer<Schema>> {
  const fields = z.record(z.string(), z.unknown()).parse(data);
  const fieldSchemas = Object.entries(schema.shape);
  const validFields = fieldSchemas.flatMap(([name, fieldSchema]) => {
    const result = fieldSchema.safeParse(fields[name]);
    return result.success ? [[name, result.data] as const] : [];
  });
  return {
    value: { ...initialValue, ...Object.fromEntries(validFields) },
    isComplete: validFields.length === fieldSchemas.length,
  };
}

/** Replaces the item that has the ID of `item`, or else appends it. */
export function upsertItem<Item>(items: Item[], item: Item, getId: (item: Item) => string): Item[] {
  const index = items.findIndex((candidate) => getId(candidate) === getId(item));
  return index === -1 ? [...items, item] : items.map((other, at) => (at === index ? item : other));
}

export function createListFormat<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
  getId: (item: Item) => string,
): DocumentFormat<Item[]> {
  return {
    key,
    initialValue: [],
    decode: (data) => decodeList(itemSchema, data),
    merge: (storedItems, currentItems) =>
      currentItems.reduce((items, item) => upsertItem(items, item, getId), storedItems),
  };
}

export function createObjectFormat<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  key: string,
  schema: Schema,
  initialValue: z.infer<Schema>,
): DocumentFormat<z.infer<Schema>> {
  return {
    key,
    initialValue,
    decode: (data) => decodeFields(schema, initialValue, data),
    merge: (storedValue, currentValue) => {
      const editedFields = Object.entries(currentValue).filter(
        ([name, value]) => value !== initialValue[name],
      );
      return { ...storedValue, ...Object.fromEntries(editedFields) };
    },
  };
}
