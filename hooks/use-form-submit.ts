import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { useAction } from "@/hooks/use-action";
import { toFailure } from "@/lib/domain/failure";

/** Validates `form` and calls `onValid`. A refusal appears beside its field, or else as a toast. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
) {
  const isField = (name: string): name is Path<Values> => name in form.getValues();

  return useAction(async () => {
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (error) {
      const { fieldErrors } = toFailure(error);
      const fields = Object.keys(fieldErrors ?? {}).filter(isField);
      if (fields.length === 0) throw error;
      for (const field of fields)
        form.setError(field, { message: fieldErrors?.[field] }, { shouldFocus: true });
    }
  });
}
