/**
 * The runs in the query cache, kept up to date. A channel has its latest run, which is also kept on the
 * device, and an excerpt for as long as someone reads further back than that reaches.
 */
import { MAX_PAGE_SIZE, SECOND } from "#protocol/limits";
import { api } from "../api";
import { whileSignedIn } from "../lifecycle";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";
import { withMessages, withOnlyNewest, withPage } from "./runs";

const ROOT = "messages";
const PAGE_SIZE = 100;

/** The newest revision heard of in each channel, and the channels that are being brought up to it. */
const heads = new Map();
const catchingUp = new Map();

whileSignedIn({ stop: () => heads.clear() });

keepOffline(ROOT, {
  trim: (run) => (run.isExcerpt ? undefined : withOnlyNewest(run)),
});

// Sharing compares by index, so an older page would make every message look new and redraw it.
queryClient.setQueryDefaults([ROOT], {
  ...queryClient.getQueryDefaults([ROOT]),
  structuralSharing: false,
});

const keyOf = (channelId, anchor) =>
  anchor ? [ROOT, channelId, anchor] : [ROOT, channelId];

const update = (queryKey, change) =>
  queryClient.setQueryData(queryKey, (run) => run && change(run));

/** `[queryKey, run]` for each run of a channel or, given none, of all. */
const runsOf = (channelId) =>
  queryClient
    .getQueriesData({ queryKey: channelId ? keyOf(channelId) : [ROOT] })
    .filter(([, run]) => run);

export function updateRuns(channelId, change) {
  for (const [queryKey] of runsOf(channelId)) update(queryKey, change);
}

export const getRuns = (channelId) => runsOf(channelId).map(([, run]) => run);

export const getHistory = (channelId) =>
  queryClient.getQueryData(keyOf(channelId));

export const cachedChannelIds = () => [
  ...new Set(runsOf().map(([[, channelId]]) => channelId)),
];

export const forgetHistory = (channelId) =>
  queryClient.removeQueries({ queryKey: keyOf(channelId) });

/** For a channel whose server has gone back in time. An open chat fetches it again. */
export function resetHistory(channelId) {
  const queryKey = keyOf(channelId);
  heads.delete(channelId);
  queryClient.removeQueries({ queryKey, type: "inactive" });
  queryClient.resetQueries({ queryKey });
}

/** Lets go of the pages that a reader scrolled through. */
export const shortenHistory = (channelId) =>
  update(keyOf(channelId), withOnlyNewest);

const fetchPage = (channelId, params) =>
  api.get(`/channels/${channelId}/messages`, {
    params: { limit: PAGE_SIZE, ...params },
  });

const fetchRun = async (channelId, anchor) => ({
  ...(await fetchPage(channelId, anchor ?? { limit: MAX_PAGE_SIZE })),
  isExcerpt: Boolean(anchor),
});

/** The latest run, or with an `anchor`, the excerpt `{ around: messageId }` or `{ at: position }`. */
export const historyQuery = (channelId, anchor) => ({
  queryKey: keyOf(channelId, anchor),
  // Just long enough for a chat to take up an excerpt that it has fetched.
  ...(anchor && { gcTime: SECOND }),
  async queryFn() {
    const run = await fetchRun(channelId, anchor);
    // What changed while the page was on its way is fetched once it is in the cache.
    setTimeout(() => catchUp(channelId));
    return run;
  },
});

/** Adds a page at one `side` of a run: "older" or "newer". */
export async function extendRun(channelId, anchor, side) {
  const queryKey = keyOf(channelId, anchor);
  const edgeOf = ({ items }) => items.at(side === "older" ? 0 : -1).id;
  const edge = edgeOf(queryClient.getQueryData(queryKey));
  const page = await fetchPage(channelId, {
    [side === "older" ? "before" : "after"]: edge,
  });
  update(queryKey, (run) =>
    edgeOf(run) === edge ? withPage(run, page, side) : run,
  );
  await catchUp(channelId);
}

/** `refills` counts the times that messages came late and in bulk, rather than as they were sent. */
async function bringForward(queryKey, since) {
  const [, channelId, anchor] = queryKey;
  const { items, revision, isTooFarBehind } = await api.get(
    `/channels/${channelId}/changes`,
    {
      params: { since },
    },
  );
  const replacement = isTooFarBehind && (await fetchRun(channelId, anchor));
  update(queryKey, (run) => {
    // An older page has moved the cursor back meanwhile, so this answer is not the whole story.
    if (run.revision < since) return run;
    const next = replacement || {
      ...withMessages(run, items),
      revision: Math.max(run.revision, revision),
    };
    const hasGrown = next.items.at(-1)?.id !== run.items.at(-1)?.id;
    return { ...next, refills: (run.refills ?? 0) + Number(hasGrown) };
  });
}

async function fetchUntilCurrent(channelId) {
  const findBehind = () =>
    runsOf(channelId).find(([, run]) => run.revision < heads.get(channelId));
  for (let behind; (behind = findBehind());)
    await bringForward(behind[0], behind[1].revision);
}

/** Fetches whatever the cache lacks up to `revision`, and says whether it could. If not, the next event or resume tries again. */
export function catchUp(channelId, revision = 0) {
  heads.set(channelId, Math.max(revision, heads.get(channelId) ?? 0));
  const turn = Promise.resolve(catchingUp.get(channelId))
    .then(() => fetchUntilCurrent(channelId))
    .then(
      () => true,
      () => false,
    );
  catchingUp.set(channelId, turn);
  return turn;
}

/** A live change moves a cursor only when it is the very next revision, never over a gap. */
export function receiveMessage(message, { isNew } = {}) {
  const { channelId, position, revision } = message;
  const queryKey = keyOf(channelId);
  if (isNew && !getHistory(channelId) && !queryClient.isFetching({ queryKey }))
    queryClient.setQueryData(queryKey, {
      items: [message],
      hasOlder: position > 1,
      hasNewer: false,
      revision,
    });

  updateRuns(channelId, (run) =>
    run.revision === revision - 1
      ? { ...withMessages(run, [message]), revision }
      : undefined,
  );
  if (!queryClient.getQueryCache().find({ queryKey })?.isActive())
    shortenHistory(channelId);
  return catchUp(channelId, revision);
}
