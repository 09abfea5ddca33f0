/** Arranges data through the real server. */

import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { openAsBlob } from "node:fs";

import { type AxiosInstance, create } from "axios";
import { addDays } from "date-fns/addDays";

import type * as Api from "@/lib/generated/types.gen";

export const API_URL = "http://127.0.0.1:8100";
export const PHOTO_PATHS = {
  slope: "server/dev/seed/files/slope.png",
  quadratic: "server/dev/seed/files/quadratic.png",
};

const DATABASE_PATH = "server/data/e2e/samjho.db";
const server = create({ baseURL: API_URL, proxy: false, headers: { Connection: "close" } });

export interface Account extends Api.SignInResponse {
  client: AxiosInstance;
}

export interface Pair {
  student: Account;
  expert: Account;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function signIn(email = generateEmail()): Promise<Account> {
  const { data } = await server.post<Api.SignInResponse>("/dev/sign-in", { email });
  return { ...data, client: server.create({ headers: { Authorization: `Bearer ${data.token}` } }) };
}

/** Test accounts are on IB, which the demo data leaves alone. */
export function createStudent(profile: Partial<Api.StudentProfileRequest> = {}): Promise<Account> {
  return createAccount({
    role: "student",
    displayName: "Ishaan",
    board: "IB",
    classLevel: 11,
    ...profile,
  });
}

function createPendingExpert(profile: Partial<Api.ExpertProfileRequest> = {}): Promise<Account> {
  return createAccount({
    role: "expert",
    displayName: "Anita Rao",
    subjects: ["economics"],
    boardsServed: ["IB"],
    ...profile,
  });
}

export async function createExpert(
  profile: Partial<Api.ExpertProfileRequest> = {},
): Promise<Account> {
  return setStatus(await createPendingExpert(profile), "approved");
}

export function setStatus(account: Account, status: Api.ExpertStatus): Promise<Account> {
  executeSql(
    "UPDATE users SET expert_status = ?, processed_status = ? WHERE id = ?",
    status,
    status,
    account.user.id,
  );
  return signIn(account.user.email);
}

export async function uploadPhoto({ client }: Account, path = PHOTO_PATHS.slope): Promise<string> {
  const form = new FormData();
  form.append("kind", "image");
  form.append("clientId", randomUUID());
  form.append("file", await openAsBlob(path), "photo.png");
  return (await client.post<Api.UploadResponse>("/media", form)).data.id;
}

export async function createDoubt(
  { client }: Account,
  fields: Partial<Api.DoubtRequest> = {},
): Promise<Api.DoubtResponse> {
  const body = {
    clientId: randomUUID(),
    subjectId: "economics",
    title: "Why does demand slope down?",
    text: "I can’t explain the graph.",
    ...fields,
  };
  return (await client.post<Api.DoubtResponse>("/doubts", body)).data;
}

export async function createAssignedDoubt(
  { student, expert }: Pair,
  fields: Partial<Api.DoubtRequest> = {},
): Promise<Api.DoubtResponse> {
  const { id } = await createDoubt(student, fields);
  return (await expert.client.post<Api.DoubtResponse>(`/doubts/${id}/claim`)).data;
}

export async function publishSolution(
  { client }: Account,
  doubtId: string,
  text = "Cheaper things sell more.",
): Promise<Api.DoubtResponse> {
  const body = { clientId: randomUUID(), blocks: [{ type: "text", text }] };
  return (await client.post<Api.DoubtResponse>(`/doubts/${doubtId}/solution`, body)).data;
}

export async function createSolvedDoubt(
  pair: Pair,
  fields: Partial<Api.DoubtRequest> = {},
): Promise<Api.DoubtResponse> {
  return publishSolution(pair.expert, (await createAssignedDoubt(pair, fields)).id);
}

export async function createHomework(
  pair: Pair,
  fields: Partial<Api.HomeworkRequest> = {},
): Promise<Api.HomeworkResponse> {
  const { subjectId, studentId } = await createSolvedDoubt(pair);
  const body = {
    clientId: randomUUID(),
    studentId,
    subjectId,
    title: "Elasticity practice",
    instructions: "Solve Q1 to Q5.",
    dueAt: addDays(new Date(), 3),
    ...fields,
  };
  return (await pair.expert.client.post<Api.HomeworkResponse>("/homework", body)).data;
}

export async function createSubmission(
  { client }: Account,
  homeworkId: string,
  fields: Partial<Api.SubmissionRequest> = {},
): Promise<void> {
  await client.post(`/homework/${homeworkId}/submissions`, {
    clientId: randomUUID(),
    text: "My working",
    ...fields,
  });
}

export async function getEmailedCode(email: string): Promise<string> {
  return String((await server.get<Record<string, string>>("/dev/codes")).data[email]);
}

export async function runSweeps(): Promise<void> {
  await server.post("/dev/run-sweeps");
}

/** Runs `statement` as the admin's console would. */
export function executeSql(statement: string, ...parameters: string[]): void {
  const script =
    "import sqlite3, sys; sqlite3.connect(sys.argv[1], isolation_level=None).execute(sys.argv[2], sys.argv[3:])";
  execFileSync("server/.venv/bin/python", ["-c", script, DATABASE_PATH, statement, ...parameters]);
}

async function createAccount(
  profile: Api.StudentProfileRequest | Api.ExpertProfileRequest,
): Promise<Account> {
  const account = await signIn();
  return {
    ...account,
    user: (await account.client.put<Api.UserResponse>("/me/profile", profile)).data,
  };
}
