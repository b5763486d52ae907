import assert from "node:assert/strict";
import { test } from "node:test";
import { newSettings, signUp, startProcess, until } from "#testing";
import { newId } from "../infra/ids.js";

const IN_FLIGHT = 40;

async function wholeHistory(person, channelId) {
  const messages = await person.history(channelId);
  while (messages[0].position > 1)
    messages.unshift(
      ...(await person.history(
        channelId,
        `limit=200&before=${messages[0].id}`,
      )),
    );
  return messages;
}

test("kill -9 under load loses no acknowledged message", async (t) => {
  const server = await startProcess(
    await newSettings({ RATE_LIMIT_SCALE: "100" }),
  );
  t.after(() => server.stop());
  const ada = await signUp(server, "Ada");
  const { channelId } = await ada.makeGroup();
  const acknowledged = [];

  for (const killAfter of [150, 320, 510]) {
    const link = await ada.connect();
    const send = () =>
      link.emit("message.send", { channelId, text: "load", clientId: newId() });
    link.socket.on(
      "message",
      (data) => data.includes('"message.status"') && send(),
    );
    for (let count = 0; count < IN_FLIGHT; count++) send();
    await until(() => link.all("message.status").length >= killAfter, "load");

    await server.stop("SIGKILL");
    await link.closed;
    acknowledged.push(
      ...link.all("message.status").map(({ messageId }) => messageId),
    );
    await server.start();
  }

  const stored = await wholeHistory(ada, channelId);
  const wanted = new Set(acknowledged);
  assert.deepEqual(
    stored.map(({ id }) => id).filter((id) => wanted.has(id)),
    acknowledged,
  );
  assert.equal(stored.at(-1).position, stored.length);
});
