// The resolver for zod would bring a second copy of it into the phone bundles.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form whose rules and first values are worked out once, when its screen opens. Each rule must name a field. */
export function useSchemaForm<Typed extends FieldValues, Read extends FieldValues>(
  setUp: () => [schema: z.ZodType<Read, Typed>, initial: NoInfer<Typed>]
): UseFormReturn<Typed, unknown, Read> {
  const [options] = useState(() => {
    const [schema, initial] = setUp();
    return {
      resolver: standardSchemaResolver<Typed, unknown, Read>(schema),
      defaultValues: initial as DefaultValues<Typed>,
    };
  });
  return useForm<Typed, unknown, Read>(options);
}
