import { isAnyOf } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";
import type { Listener, RootState, StartListening } from "@/lib/store/types";

/**
 * Runs one loop per session that passes each result of `selectNextJob` to `runJob`, one at a time.
 * The end of the session cancels the loop.
 */
export function startSessionWorker<Job>(
  startListening: StartListening,
  selectNextJob: (state: RootState) => Job | undefined,
  runJob: (job: Job, listener: Listener) => Promise<void>,
): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      if (sessionEnded.match(action)) return;
      while (!listener.signal.aborted) {
        const job = selectNextJob(listener.getState());
        if (job) await runJob(job, listener);
        else await listener.condition((_action, state) => selectNextJob(state) !== undefined);
      }
    },
  });
}
