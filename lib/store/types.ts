import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { ApiClients } from "@/lib/api/api-clients";
import type { DeviceServices } from "@/lib/device/device-services";
import type { rootReducer } from "@/lib/store/root-reducer";

export type AppServices = ApiClients & DeviceServices;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;
export type Listener = ListenerEffectAPI<RootState, AppDispatch, AppServices>;
