import "@/global.css";

import { registerRootComponent } from "expo";

import { createApp } from "@/app/app";
import { createApiClients } from "@/lib/api/api-clients";
import { createExpoServices } from "@/lib/device/expo-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${String(apiUrl)}".`);
}

registerRootComponent(createApp({ ...createApiClients(apiUrl), ...createExpoServices() }));
