import { z } from "zod";
import { MAX_LENGTH } from "../limits.js";
import { ROLES } from "../permissions.js";
import {
  MAX_LIST_OFFSET,
  PLACE_LENGTH,
  problemWithEnd,
  problemWithExtension,
} from "../places.js";
import { fitsLength } from "../text.js";
import { person } from "./accounts.js";
import { id, listOf, name, prose, time } from "./fields.js";

const PICTOGRAPH = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

export const emoji = z
  .string("Pick an emoji.")
  .trim()
  .refine(
    (text) => fitsLength(text, 1) && PICTOGRAPH.test(text),
    "Pick one emoji.",
  );

const color = z
  .string("Pick a colour.")
  .trim()
  .toLowerCase()
  .overwrite((hex) =>
    hex
      .replace(/^#?([\da-f])([\da-f])([\da-f])$/, "#$1$1$2$2$3$3")
      .replace(/^(?!#)/, "#"),
  )
  .regex(/^#[\da-f]{6}$/, "A colour looks like #ff7a59.");

export const ofGroup = z.object({ groupId: id });

export const role = z.enum(ROLES);
const visibility = z.enum(["private", "public"], "Choose private or public.");

export const groupStyle = z.object({
  name: name("The name", MAX_LENGTH.groupName),
  emoji,
  colorA: color,
  colorB: color,
  visibility,
  description: prose("The description", MAX_LENGTH.groupDescription).optional(),
});

export const newGroup = groupStyle.extend({
  isCampfire: z.boolean().default(false),
  endsAt: time.nullish(),
});

/** The form that starts from `initial`, which has an `id` when it edits a group. It checks the end as the server will. */
export const groupForm = (initial, now) =>
  newGroup.superRefine(({ isCampfire, endsAt }, context) => {
    if (!isCampfire) return;
    const end = Date.parse(endsAt);
    const message = initial.id
      ? problemWithExtension(end, {
          endsAt: Date.parse(initial.endsAt),
          createdAt: Date.parse(initial.createdAt),
        })
      : problemWithEnd(end, now());
    if (message)
      context.addIssue({ code: "custom", path: ["endsAt"], message });
  });

export const groupChanges = groupStyle
  .extend({ endsAt: time.describe("A later end for a campfire; owner only") })
  .partial();

export const group = z
  .object({
    id,
    name: z.string(),
    emoji: z.string(),
    colorA: z.string(),
    colorB: z.string(),
    visibility,
    description: z.string(),
    isCampfire: z.boolean(),
    endsAt: time.nullable(),
    state: z.enum(["active", "ended"]),
    isClosed: z
      .boolean()
      .describe("Read-only, because it has ended or has no owner"),
    staysArchived: z
      .boolean()
      .describe("Off everyone's Home: it ended a day ago, or has no owner"),
    verified: z.boolean(),
    ownerId: id.nullable(),
    memberCount: z.int(),
    createdAt: time,
  })
  .meta({ id: "Group" });

export const listedGroup = group
  .pick({
    id: true,
    name: true,
    emoji: true,
    colorA: true,
    colorB: true,
    description: true,
    endsAt: true,
    verified: true,
    memberCount: true,
  })
  .meta({ id: "ListedGroup" });

export const member = person.extend({ role }).meta({ id: "Member" });

export const roleChange = z.object({
  role: role.exclude(["owner"], "The role is admin or member."),
});

export const handOver = z.object({
  userId: id,
  leave: z.boolean().default(false).describe("Otherwise I stay, as an admin"),
});

export const listSearch = z.object({
  q: prose("A search", PLACE_LENGTH.search).default(""),
  offset: z.coerce.number().int().min(0).max(MAX_LIST_OFFSET).default(0),
});

export const pageOf = (item) =>
  listOf(item).extend({ nextOffset: z.int().nullable() });

export const inviteCode = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/[^a-z\d]/gi, "").toUpperCase());

export const invite = z
  .object({
    code: z.string(),
    url: z.string(),
    groupId: id,
    createdBy: id,
    creatorName: z.string(),
    expiresAt: time.nullable(),
  })
  .meta({ id: "Invite" });

export const invitePreview = z.object({
  group: group.pick({
    name: true,
    emoji: true,
    colorA: true,
    colorB: true,
    memberCount: true,
    verified: true,
  }),
  joinedGroupId: id
    .nullable()
    .describe("Set when the caller is already a member"),
});
