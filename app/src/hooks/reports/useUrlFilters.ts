import { check, validate, withoutUndefined } from '@porchlight/domain';
import type Joi from 'joi';
import { useMemo } from 'react';
import type { LooseParams } from '../navigation';

interface FilteredPage {
  route: { params?: LooseParams };
  navigation: { replaceParams: (params: NonNullable<LooseParams>) => void };
}

export const asParams = (filters: object) =>
  Object.fromEntries(
    Object.entries(withoutUndefined(filters)).map(([name, value]) => [name, String(value)]),
  );

/** A page's filters, kept in its URL. A mangled link opens with none. */
export function useUrlFilters<Filters extends object>(
  schema: Joi.Schema<Filters>,
  { route: { params }, navigation }: FilteredPage,
) {
  const filters = useMemo(() => {
    const checked = check(schema, params ?? {});
    return checked.fields ? validate(schema, {}) : checked.value;
  }, [schema, params]);
  return [filters, (chosen: Filters) => navigation.replaceParams(asParams(chosen))] as const;
}
