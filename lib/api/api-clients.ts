import type { AxiosInstance } from "axios";

import { createHttpClient } from "@/lib/api/http-client";
import { SocketClient } from "@/lib/api/socket-client";

export interface ApiClients {
  httpClient: AxiosInstance;
  socketClient: SocketClient;
}

export function createApiClients(apiUrl: string): ApiClients {
  const httpClient = createHttpClient(apiUrl);
  const socketUrl = httpClient.getUri({ url: "/ws" }).replace(/^http/, "ws");
  return { httpClient, socketClient: new SocketClient(socketUrl) };
}
