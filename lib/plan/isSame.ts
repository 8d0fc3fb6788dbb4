import { isEqual } from 'es-toolkit';

const asStored = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

/** Equal once stored, where a field that is undefined is no field. */
export const isSame = (a: unknown, b: unknown) => a === b || isEqual(asStored(a), asStored(b));
