import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { useAction } from "@/hooks/use-action";
import { useAppSelector } from "@/hooks/use-store";
import { type Failure, FailureError, toFailure } from "@/lib/domain/failure";

const COMPRESSING_FAILURE: Failure = {
  kind: "transient",
  code: "images_compressing",
  message: "Your photos are still being added. Try again in a moment.",
};

/** Validates `form` and calls `onValid`. A refusal appears beside its field, or else as a toast. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
) {
  const isCompressing = useAppSelector((state) => state.uploads.isCompressing);
  const isField = (name: string): name is Path<Values> => name in form.getValues();

  return useAction(async () => {
    if (isCompressing) throw new FailureError(COMPRESSING_FAILURE);
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (error) {
      const { fieldErrors } = toFailure(error);
      const fields = Object.keys(fieldErrors ?? {}).filter(isField);
      if (fields.length === 0) throw error;
      for (const field of fields) {
        form.setError(field, { message: fieldErrors?.[field] }, { shouldFocus: true });
      }
    }
  });
}
