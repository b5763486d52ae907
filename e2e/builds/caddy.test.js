import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { freePort, temporaryFolder, until } from "#testing";
import { findProgram } from "../../scripts/lib/programs.js";
import { ROOT } from "../../scripts/lib/run.js";
import { visitSecurely } from "../../server/testing/certificate.js";
import { startNodes } from "../../server/testing/nodes.js";

/** The shipped file, under options that keep Caddy to this machine and out of its trust store. */
const confined = (folder) => `{
  admin off
  local_certs
  skip_install_trust
  auto_https disable_redirects
  default_bind 127.0.0.1
  storage file_system ${folder}
}
import ${join(ROOT, "deploy/Caddyfile")}
`;

test("the Caddy file carries HTTPS and WSS to the nodes, and does without one that stops", async (t) => {
  const url = `https://127.0.0.1:${await freePort()}`;
  const { nodes, stop } = await startNodes(2, {
    PUBLIC_URL: url,
    TRUST_PROXY: "127.0.0.1",
  });
  t.after(stop);
  const folder = temporaryFolder();
  writeFileSync(join(folder, "Caddyfile"), confined(folder));
  const caddy = spawn(findProgram("caddy"), ["run"], {
    cwd: folder,
    stdio: "ignore",
    env: {
      HOME: folder,
      CHAT_ADDRESS: url,
      CHAT_NODES: nodes.map((node) => new URL(node.url).host).join(" "),
    },
  });
  t.after(() => caddy.kill("SIGKILL"));

  const ada = await nodes[0].person("Ada");
  const root = join(folder, "pki/authorities/local/root.crt");
  const visit = () => visitSecurely(url, root, ada.token);
  const served = { status: 200, greeting: "ready" };
  assert.deepEqual(
    await until(() => visit().catch(() => null), "Caddy"),
    served,
  );

  const { id } = await ada.makeGroup();
  const invite = await ada.call("POST", `/groups/${id}/invites`);
  assert.equal(invite.url, `${url}/i/${invite.code}`);

  await nodes[0].stop();
  for (let count = 0; count < 4; count++)
    assert.deepEqual(await visit(), served);
});
