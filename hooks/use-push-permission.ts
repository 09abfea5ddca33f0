import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import type { PushPermission } from "@/lib/device/device-services";

/** The notification permission, read again whenever the user returns from the phone's settings. */
export function usePushPermission() {
  const { pushSender } = useServices();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const [permission, setPermission] = useState<PushPermission>("undetermined");

  useEffect(() => {
    if (isForeground) void pushSender.getPermission().then(setPermission);
  }, [isForeground, pushSender]);

  return { permission, requestPermission: () => pushSender.register().then(setPermission) };
}
