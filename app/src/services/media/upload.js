/** Takes one file to the server. */
import { MINUTE, REQUEST_TIMEOUT } from "#protocol/limits";
import { strings } from "@/locales";
import { api, ApiError } from "../api";
import { discardFile, toFormPart } from "./deviceFiles";
import { shrink } from "./shrink";

/** After the last byte is handed over, buffers still drain and the server still has the file to prepare. */
const ANSWER_TIMEOUT = 2 * MINUTE;

/** There is no limit on the whole, only on standing still. */
async function post(part, { signal, onProgress }) {
  const request = new AbortController();
  const abort = () => request.abort();
  let timer;
  const allow = (ms) => {
    clearTimeout(timer);
    timer = setTimeout(abort, ms);
  };
  const form = new FormData();
  form.append("file", part);
  signal?.addEventListener("abort", abort);
  allow(signal?.aborted ? 0 : REQUEST_TIMEOUT);

  try {
    return await api.post("/media", form, {
      timeout: 0,
      signal: request.signal,
      onUploadProgress({ progress = 0 }) {
        allow(progress < 1 ? REQUEST_TIMEOUT : ANSWER_TIMEOUT);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    if (!request.signal.aborted || signal?.aborted) throw error;
    throw new ApiError({ code: "timed_out", message: strings.media.stalled });
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the server's record. A file with `copyOf` is one that the server already has. */
export async function uploadFile(file, { signal, onProgress } = {}) {
  if (file.copyOf)
    return api.post(`/media/${file.copyOf}/copies`, {}, { signal });

  const smaller = await shrink(file);
  try {
    const part = await toFormPart(smaller ?? file);
    if (!part) throw new Error(strings.media.refused.gone);
    return await post(part, { signal, onProgress });
  } finally {
    if (smaller) discardFile(smaller.uri);
  }
}
