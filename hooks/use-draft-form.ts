import { useEffect, useState } from "react";
import { type DefaultValues, type FieldValues, type Resolver, useForm } from "react-hook-form";
import type * as z from "zod";

import { useAppSelector, useAppStore } from "@/hooks/use-store";
import { parseJson } from "@/lib/domain/json";
import { draftCleared, draftSaved } from "@/lib/store/drafts-slice";

interface DraftFormOptions<Values extends FieldValues, Output> {
  draftKey: string;
  /** The shape of unfinished values. `resolver` holds the rules for finished ones. */
  draftSchema: z.ZodType<DefaultValues<NoInfer<Values>>>;
  resolver: Resolver<Values, unknown, Output>;
  defaultValues: DefaultValues<NoInfer<Values>>;
}

export interface DraftControls {
  isSaved: boolean;
  save: () => void;
  /** Deletes the stored draft and leaves the form as it is. */
  clear: () => void;
  /** Deletes the stored draft and resets the form. */
  discard: () => void;
}

/** A form that starts from its stored draft and stores every change. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey: key,
  draftSchema,
  resolver,
  defaultValues,
}: DraftFormOptions<Values, Output>) {
  const store = useAppStore();
  const [initialValues] = useState(
    () => parseJson(store.getState().drafts[key], draftSchema) ?? defaultValues,
  );
  const form = useForm({ defaultValues: initialValues, resolver });
  const { subscribe } = form;

  useEffect(() => {
    let lastContent = JSON.stringify(initialValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const content = JSON.stringify(values);
        // Submitting notifies too, and must not bring back the draft that it cleared.
        if (content !== lastContent) store.dispatch(draftSaved({ key, content }));
        lastContent = content;
      },
    });
  }, [subscribe, store, key, initialValues]);

  const draft: DraftControls = {
    isSaved: useAppSelector((state) => key in state.drafts),
    save: () => store.dispatch(draftSaved({ key, content: JSON.stringify(form.getValues()) })),
    clear: () => store.dispatch(draftCleared(key)),
    discard: () => {
      form.reset(defaultValues);
      draft.clear();
    },
  };
  return { form, draft };
}
