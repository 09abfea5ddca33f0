import { useRef, useState } from "react";

import { useAppDispatch } from "@/hooks/use-store";
import { toFailure } from "@/lib/domain/failure";
import { errorToastShown } from "@/lib/store/toast-slice";

/** Wraps an asynchronous `action` for a button: a second call is ignored and a failure is toasted. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before the next render.
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    action(...args)
      .catch((error: unknown) => {
        const failure = toFailure(error);
        if (failure.kind !== "session_ended") dispatch(errorToastShown(failure.message));
      })
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { run, isBusy };
}
