/** Writes docs/api-reference.md from the server's own routes, events and schemas. `--check` only compares. */
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { format } from "prettier";
import { z } from "zod";
import { startServer } from "#testing";
import { ROOT } from "./lib/run.js";

const PAGE = join(ROOT, "docs/api-reference.md");
const namedTypes = new Map();

function typeOf(node) {
  if (node.$ref) {
    const name = node.$ref.split("/").at(-1);
    return `[${name}](#${name.toLowerCase()})`;
  }
  if (node.anyOf ?? node.oneOf)
    return (node.anyOf ?? node.oneOf).map(typeOf).join(" or ");
  if (node.enum ?? "const" in node)
    return (node.enum ?? [node.const])
      .map((value) => `\`${value}\``)
      .join(", ");
  if (node.items) return `list of ${typeOf(node.items)}`;
  if (node.properties)
    return `{ ${Object.entries(node.properties)
      .map(([name, field]) => `\`${name}\`: ${typeOf(field)}`)
      .join(", ")} }`;
  if (node.additionalProperties)
    return `map to ${typeOf(node.additionalProperties)}`;
  return (
    { uuid: "id", "date-time": "time" }[node.format] ??
    [node.type ?? "any"].flat().join(" or ")
  );
}

function tableOf({ properties, required = [] }, title) {
  const rows = Object.entries(properties).map(([name, field]) => {
    const need =
      "default" in field
        ? `Default \`${JSON.stringify(field.default)}\``
        : !required.includes(name) && "Optional";
    return `| \`${name}\` | ${typeOf(field)} | ${[need, field.description].filter(Boolean).join(". ")} |`;
  });
  return [`| ${title} | Type | Notes |`, "|-|-|-|", ...rows].join("\n");
}

function describe(title, schema, io = "input") {
  if (!schema) return "";
  const { $defs = {}, ...wrapper } = z.toJSONSchema(z.object({ schema }), {
    io,
    unrepresentable: "any",
  });
  for (const [name, definition] of Object.entries($defs))
    namedTypes.set(name, definition);
  const node = wrapper.properties.schema;
  return node.properties ? tableOf(node, title) : `${title}: ${typeOf(node)}.`;
}

const routeSection = ({
  method,
  url,
  summary,
  isPublic,
  query,
  body,
  answer,
}) => [
  `### \`${method} ${url}\``,
  `${summary}.${isPublic ? " Needs no token." : ""}`,
  describe("Query", query),
  describe("Body", body),
  describe("Answer", answer, "output"),
];

const eventSection = ({ type, summary, fields }) => [
  `### \`${type}\``,
  `${summary}.`,
  describe("Field", fields),
];

const server = await startServer();
await server.stop();
const { http, sockets } = server.parts;

const sections = [
  "# API reference",
  "Generated from the server's schemas by `npm run docs`. The [API page](api.md) has the conventions and the server's events.",
  "## Routes",
  ...http.routes.flatMap(routeSection),
  "## Client events",
  ...[...sockets.handlers.values()].flatMap(eventSection),
  "## Types",
  ...[...namedTypes.keys()]
    .sort()
    .flatMap((name) => [`### ${name}`, tableOf(namedTypes.get(name), "Field")]),
];
const page = await format(sections.filter(Boolean).join("\n\n"), {
  parser: "markdown",
});

if (!process.argv.includes("--check")) {
  writeFileSync(PAGE, page);
} else if (page !== readFileSync(PAGE, "utf8")) {
  console.error("docs/api-reference.md is out of date. Run `npm run docs`.");
  process.exit(1);
}
