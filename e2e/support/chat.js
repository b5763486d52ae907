/** Steps inside a chat. */
import { v7 as newId } from "uuid";
import { button, field } from "./steps.js";

export const composer = (page) => field(page, /^Message #/);

/** The row whose own text, and not just its quote, is `text`. */
export const messageOn = (page, text) =>
  page
    .getByTestId("message")
    .filter({
      has: page.getByTestId("message-text").getByText(text, { exact: true }),
    })
    .filter({ visible: true });

export const tickOn = (page, text, name) =>
  messageOn(page, text).getByRole("img", { name, exact: true });

/** Chooses from a message's menu. */
export async function actOn(page, text, action) {
  await button(messageOn(page, text), /^Actions for/).click();
  await button(page.getByRole("dialog"), action).click();
}

export const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);

/** Stores many messages at once, in order, and resolves to them. Each is a text, or the fields of a send. */
export const postAll = (server, author, channelId, sends) =>
  Promise.all(
    sends.map((send) =>
      server.parts.messages.send(author.id, {
        channelId,
        clientId: newId(),
        ...(typeof send === "string" ? { text: send } : send),
      }),
    ),
  );

/** What the device has stored of a channel. */
export const storedMessages = (page, channelId) =>
  page.evaluate(
    (name) => {
      const key = Object.keys(localStorage).find((one) => one.endsWith(name));
      return JSON.parse(localStorage.getItem(key))?.data.items;
    },
    JSON.stringify(["messages", channelId]),
  );
