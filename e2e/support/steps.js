/** Things that people do in many tests. */

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

export const field = (page, name) =>
  page.getByRole("textbox", { name, exact: typeof name === "string" });

export const chatPath = ({ id, channelId }) => `/g/${id}/c/${channelId}`;

/** The texts in the chat, from the top of the screen down. The list reuses its rows, so DOM order says nothing. */
export const messageTexts = (page) =>
  page
    .getByTestId("message-text")
    .filter({ visible: true })
    .evaluateAll((nodes) =>
      nodes
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map((node) => node.textContent),
    );

export async function say(page, text) {
  await field(page, /^Message #/).fill(text);
  await button(page, "Send").click();
}

/** From a Sign-in button, through the provider's page, and back. */
export async function createAccount(page, name) {
  await button(page, /^Sign in/).click();
  await page.getByRole("link", { name: "Create an account" }).click();
  await page.getByLabel("Your name").fill(name);
  await page.getByLabel("Username").fill(name.toLowerCase());
  await page.getByLabel("Password").fill("a long password");
  await button(page, "Create account").click();
}
