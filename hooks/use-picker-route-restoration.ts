import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import * as z from "zod";

import { useAppStore } from "@/hooks/use-store";
import { draftKeys } from "@/lib/domain/draft-keys";
import { parseJson } from "@/lib/domain/json";
import { draftSaved } from "@/lib/store/drafts-slice";
import type { RootState } from "@/lib/store/types";

const routeSchema = z.object({
  name: z.string(),
  params: z.looseObject({}).optional(),
  launchedAt: z.number(),
  isRestored: z.boolean().optional(),
});

/** Returns to the screen whose image picker was open when Android ended the app. */
export function usePickerRouteRestoration(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  useEffect(() => {
    const route = selectPickerRoute(store.getState());
    if (!route || route.isRestored) return;
    // The picker clears the record. The mark covers a screen that no longer shows one.
    store.dispatch(
      draftSaved({
        key: draftKeys.pickerRoute,
        content: JSON.stringify({ ...route, isRestored: true }),
      }),
    );
    navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }, [store, navigation]);
}

export function selectPickerRoute(state: RootState): z.infer<typeof routeSchema> | undefined {
  return parseJson(state.drafts[draftKeys.pickerRoute], routeSchema);
}
