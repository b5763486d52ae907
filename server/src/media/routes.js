import multipart from "@fastify/multipart";
import { z } from "zod";
import { MINUTE } from "#protocol/limits";
import { profile } from "#protocol/schemas/accounts";
import { id, listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/media";
import { announcedBytes, receiveFile } from "./receive.js";
import { sendFile } from "./sendFile.js";

const ofMedia = z.object({ mediaId: id });
const UPLOAD_LIMIT = { max: 300, per: 5 * MINUTE };

const SERVED = {
  file: "The file itself, with ranges, for those who may see its message",
  thumbnail: "A small still of a picture or an animation, or a video's poster",
};

export async function addRoutes({ http, uploads, library, icons, removal }) {
  await http.app.register(multipart);

  http.route({
    method: "POST",
    url: "/media",
    summary:
      "Upload a photo, animation, video or voice note, as the multipart field `file`",
    limit: UPLOAD_LIMIT,
    answer: schemas.media,
    handle: (request) =>
      uploads.take(request.userId, {
        expectedBytes: announcedBytes(request),
        receive: (path) => receiveFile(request, path),
      }),
  });

  http.route({
    method: "GET",
    url: "/media/:mediaId",
    summary: "An upload's record, as it is now",
    params: ofMedia,
    answer: schemas.media,
    handle: ({ userId, params }) => library.describe(userId, params.mediaId),
  });

  for (const [kind, summary] of Object.entries(SERVED)) {
    http.route({
      method: "GET",
      url: `/media/:mediaId/${kind}`,
      summary,
      params: ofMedia,
      handle: async ({ userId, params }, reply) =>
        sendFile(reply, await library.open(userId, params.mediaId, kind)),
    });
  }

  http.route({
    method: "DELETE",
    url: "/media/:mediaId",
    summary: "Remove an upload of mine that no message has taken",
    params: ofMedia,
    handle: ({ userId, params }) => removal.withdraw(userId, params.mediaId),
  });

  http.route({
    method: "POST",
    url: "/media/:mediaId/copies",
    summary: "Copy a GIF that I can see into an upload of my own",
    params: ofMedia,
    limit: UPLOAD_LIMIT,
    answer: schemas.media,
    handle: ({ userId, params }) => uploads.copyGif(userId, params.mediaId),
  });

  http.route({
    method: "GET",
    url: "/channels/:channelId/media",
    summary: "A channel's photos, GIFs and videos, newest first",
    params: z.object({ channelId: id }),
    query: schemas.galleryQuery,
    answer: schemas.galleryPage,
    handle: ({ userId, params, query }) =>
      library.gallery(userId, params.channelId, query),
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId/gifs",
    summary: "The GIFs lately sent in the channels that I can see",
    params: z.object({ groupId: id }),
    answer: listOf(schemas.media),
    handle: async ({ userId, params }) => ({
      items: await library.recentGifs(userId, params.groupId),
    }),
  });

  http.route({
    method: "PUT",
    url: "/me/avatar",
    summary: "Make the middle square of an uploaded picture my avatar",
    body: schemas.avatarChoice,
    answer: profile,
    handle: ({ userId, body }) => icons.setAvatar(userId, body.mediaId),
  });

  http.route({
    method: "DELETE",
    url: "/me/avatar",
    summary: "Remove my avatar",
    answer: profile,
    handle: ({ userId }) => icons.clearAvatar(userId),
  });
}
