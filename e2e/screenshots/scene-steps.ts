import { PHOTO_PATHS } from "@/e2e/support/api";
import type { Phone } from "@/e2e/support/phone";

export const DOUBT_URL = /\/doubts\/[^/]+$/;

export const openTab = (label: string) => new RegExp(`^${label} tab`);
export const openCard = (title: string) => (phone: Phone) => phone.openCard(title);
export const selectOption = (name: string | RegExp) => (phone: Phone) => phone.selectOption(name);
export const fillInput = (name: string, text: string) => (phone: Phone) =>
  phone.getInput(name).fill(text);
export const scrollToText = (text: string | RegExp) => (phone: Phone) =>
  phone.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
export const waitForText = (text: RegExp) => (phone: Phone) =>
  phone.getText(text).first().waitFor();
export const goOffline = (phone: Phone) => phone.setOffline(true);
export const pickPhotos = (phone: Phone) => phone.pickPhotos("Gallery", Object.values(PHOTO_PATHS));

/** Overrides fields of the server's responses, so that a scene leaves the shared demo data as it is. */
export const patchResponse = (url: RegExp, fields: object) => (phone: Phone) =>
  phone.page.route(url, async (route) => {
    const response = await route.fetch();
    const json: unknown = Object.assign(await response.json(), fields);
    await route.fulfill({ response, json });
  });

export const refuseRequest = (url: RegExp, status: number, message: string) => (phone: Phone) =>
  phone.page.route(url, (route) =>
    route.fulfill({ status, json: { code: "refused", message, fieldErrors: null } }),
  );

export const refuseUploads = refuseRequest(
  /\/media$/,
  415,
  "That photo is damaged. Try taking it again.",
);

export const ASSIGNED_DOUBT = openCard("Splitting the middle term");
export const SOLVED_DOUBT = [openTab("Saved"), openCard("Why is it mg sin")];
