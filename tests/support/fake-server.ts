import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { AxiosError } from "axios";
import AxiosMockAdapter from "axios-mock-adapter";

import type { DoubtRequest, SubmissionRequest, UserResponse } from "@/lib/generated/types.gen";
import { zDoubtRequest, zSubmissionRequest } from "@/lib/generated/zod.gen";
import {
  buildChat,
  buildDoubt,
  buildHomework,
  buildNotification,
  buildPage,
  buildSubmission,
  STUDENT,
} from "@/tests/support/builders";

type Reply = [status: number, body?: unknown];
/** A `lost_response` is handled before it fails. A `Reply` is sent instead of handling the request. */
export type Fault = "unreachable" | "lost_response" | Reply;

/** Answers HTTP requests from `responses`, and creates doubts and submissions once per client id. */
export class FakeServer {
  readonly requests: { route: string; body: unknown; authorization: unknown }[] = [];
  readonly doubts = new Map<string, DoubtRequest>();
  readonly submissions = new Map<string, SubmissionRequest>();
  readonly responses: Record<string, unknown>;
  delayMs = 0;
  getFault: (route: string) => Fault | undefined = () => undefined;

  constructor(user: UserResponse) {
    this.responses = {
      "GET /me": user,
      "GET /me/counts": {
        doubts: {},
        maxAssignedDoubts: 5,
        queuedDoubts: 1,
        openHomework: 0,
        unreadNotifications: 1,
      },
      "GET /subjects": buildPage(
        { id: "physics", name: "Physics", boards: ["CBSE"] },
        { id: "spanish", name: "Spanish", boards: ["IB"] },
      ),
      "GET /doubts": buildPage(buildDoubt()),
      "GET /doubts/doubt": buildDoubt(),
      "POST /doubts/doubt/solution": buildDoubt({ status: "solved" }),
      "GET /queue": buildPage(buildDoubt({ id: "open", title: "Open doubt", status: "submitted" })),
      "GET /chats/chat": buildChat(),
      "GET /chats/chat/messages": buildPage(),
      "GET /homework": buildPage(buildHomework()),
      "GET /homework/homework": buildHomework(),
      "GET /students": buildPage({ ...STUDENT, solvedDoubtCount: 1, lastSubjectId: "physics" }),
      "GET /notifications": buildPage(buildNotification()),
      "GET /blocked-users": buildPage(),
    };
  }

  serve(httpClient: AxiosInstance): void {
    new AxiosMockAdapter(httpClient).onAny().reply((request) => this.respond(request));
  }

  /** Applies `fault` to the next `count` requests for `route`. */
  injectFault(route: string, fault: Fault, count = Infinity): void {
    this.getFault = (requestedRoute) =>
      requestedRoute === route && count-- > 0 ? fault : undefined;
  }

  listBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  private async respond({
    method = "",
    url = "",
    data,
    params,
    headers,
  }: AxiosRequestConfig<unknown>): Promise<Reply> {
    const route = `${method.toUpperCase()} ${url}`;
    const body: unknown = typeof data === "string" ? JSON.parse(data) : data;
    this.requests.push({ route, body, authorization: headers?.Authorization });
    const fault = this.getFault(route);
    const reply =
      !fault || fault === "lost_response"
        ? this.handleRequest(route, body, JSON.stringify(params ?? {}))
        : fault;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (fault === "lost_response" || reply === "unreachable") throw new AxiosError("Network Error");
    return reply;
  }

  private handleRequest(route: string, body: unknown, query: string): Reply {
    if (route === "POST /media") {
      return [200, { id: `media-${this.requests.length}`, mime: "image/jpeg", bytes: 1 }];
    }
    if (route === "POST /doubts") {
      const request = zDoubtRequest.parse(body);
      if (!this.doubts.has(request.clientId)) this.doubts.set(request.clientId, request);
      return [200, buildDoubt({ clientId: request.clientId })];
    }
    if (route === "POST /homework/homework/submissions") {
      const request = zSubmissionRequest.parse(body);
      if (!this.submissions.has(request.clientId)) this.submissions.set(request.clientId, request);
      return [200, buildSubmission({ clientId: request.clientId })];
    }
    if (query.includes("clientId")) {
      return [
        200,
        buildPage(...[...this.doubts.keys()].map((clientId) => buildDoubt({ clientId }))),
      ];
    }
    if (query.includes("isBookmarked")) {
      return [200, this.responses["GET /doubts?isBookmarked"] ?? buildPage()];
    }
    return route in this.responses ? [200, this.responses[route]] : [204, ""];
  }
}
