// Objects as lists without their names, for rows that are stored by the hundred.
import type { Fields } from '~/model/columns';

/** An object's fields in their stored order, with `0` for each that has no fields itself. */
export type Shape<T> = { [Name in keyof T]: T[Name] extends infer V ? ShapeOf<V> : never };
type ShapeOf<Value> = [NonNullable<Value>] extends [string | number | boolean | unknown[]]
  ? 0
  : Shape<NonNullable<Value>>;

declare const of: unique symbol;
export type Tuple<T> = unknown[] & { [of]?: T };

export interface Tupler<T> {
  pack(value: T): Tuple<T>;
  unpack(tuple: Tuple<T>): T;
}

/** Leaves out the fields that `shape` does not name. */
export function tupler<T>(shape: Shape<T>): Tupler<T> {
  const names = Object.keys(shape);
  const inner = names.map(name => {
    const nested = (shape as Fields)[name];
    return nested ? tupler<Fields>(nested as Shape<Fields>) : null;
  });
  return {
    pack: value =>
      names.map((name, i) => {
        const field = (value as Fields)[name];
        return field && inner[i] ? inner[i].pack(field as Fields) : field;
      }),
    unpack(tuple) {
      const value: Fields = {};
      for (let i = 0; i < names.length; i++) {
        const field = tuple[i];
        const nested = inner[i];
        value[names[i]!] = field && nested ? nested.unpack(field as unknown[]) : field;
      }
      return value as T;
    },
  };
}
