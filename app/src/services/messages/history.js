/** Each channel's cached run of messages: `{ items, hasOlder, hasNewer, revision }`, complete up to `revision`. */
import { MAX_PAGE_SIZE } from "#protocol/limits";
import { api } from "../api";
import { whileSignedIn } from "../lifecycle";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";

const ROOT = "messages";

/** The newest revision heard of in each channel, and the channels that are being brought up to it. */
const heads = new Map();
const catchingUp = new Map();

whileSignedIn({ stop: () => heads.clear() });

keepOffline(ROOT, {
  trim: (run) => ({
    ...run,
    items: run.items.slice(-MAX_PAGE_SIZE),
    hasOlder: run.hasOlder || run.items.length > MAX_PAGE_SIZE,
  }),
});

const keyOf = (channelId) => [ROOT, channelId];
const fetchPage = (channelId, params) =>
  api.get(`/channels/${channelId}/messages`, { params });
const update = (channelId, change) =>
  queryClient.setQueryData(
    keyOf(channelId),
    (run) => run && { ...run, ...change(run) },
  );

export const getHistory = (channelId) =>
  queryClient.getQueryData(keyOf(channelId));

export const cachedChannelIds = () =>
  queryClient
    .getQueriesData({ queryKey: [ROOT] })
    .map(([[, channelId]]) => channelId);

export const forgetHistory = (channelId) =>
  queryClient.removeQueries({ queryKey: keyOf(channelId) });

function merge(items, incoming) {
  const byId = new Map(
    [...items, ...incoming].map((message) => [message.id, message]),
  );
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

export const historyQuery = (channelId) => ({
  queryKey: keyOf(channelId),
  async queryFn() {
    const page = await fetchPage(channelId);
    // Messages that arrived while the page was on its way are fetched once it is in the cache.
    setTimeout(() => catchUp(channelId));
    return page;
  },
});

export async function loadOlder(channelId) {
  const before = getHistory(channelId).items[0].id;
  const { items, hasOlder } = await fetchPage(channelId, { before });
  update(
    channelId,
    (run) =>
      run.items[0].id === before && {
        items: merge(items, run.items),
        hasOlder,
      },
  );
}

async function fetchUntilCurrent(channelId) {
  while (getHistory(channelId)?.revision < heads.get(channelId)) {
    const since = getHistory(channelId).revision;
    const { items, revision, isTooFarBehind } = await api.get(
      `/channels/${channelId}/changes`,
      { params: { since } },
    );
    const latest = isTooFarBehind && (await fetchPage(channelId));
    update(
      channelId,
      (run) =>
        latest || {
          items: merge(run.items, items),
          revision: Math.max(run.revision, revision),
        },
    );
  }
}

/** Fetches whatever the cache lacks up to `revision`. After a failure, the next event or resume tries again. */
export function catchUp(channelId, revision = 0) {
  heads.set(channelId, Math.max(revision, heads.get(channelId) ?? 0));
  if (!catchingUp.has(channelId)) {
    const done = () => catchingUp.delete(channelId);
    catchingUp.set(channelId, fetchUntilCurrent(channelId).then(done, done));
  }
  return catchingUp.get(channelId);
}

/** A live message moves the cursor only when it is the very next revision, never over a gap. */
export function receiveMessage(message) {
  const { channelId, position, revision } = message;
  const run = getHistory(channelId);
  if (run?.revision === revision - 1) {
    update(channelId, ({ items }) => ({
      items: merge(items, [message]),
      revision,
    }));
  } else if (run || queryClient.isFetching({ queryKey: keyOf(channelId) })) {
    catchUp(channelId, revision);
  } else {
    queryClient.setQueryData(keyOf(channelId), {
      items: [message],
      hasOlder: position > 1,
      hasNewer: false,
      revision,
    });
  }
}
