/** Keeps chosen queries on the device, so that the app opens with no network. */
import { accountStorage } from "./accountStorage";
import { whileSignedIn } from "./lifecycle";
import { queryClient } from "./queryClient";

const PREFIX = "cache|";
const SAVE_DELAY = 300;

/** In characters. Browsers allow about 5 million and Android 6 MB, and the outbox must always fit beside it. */
const BUDGET = 2_000_000;
const LARGEST_ENTRY = 600_000;

const kept = new Map();
const changed = new Map();
/** Sizes by name, least recently saved first. */
const sizes = new Map();
let timer = null;

const nameOf = (queryKey) => PREFIX + JSON.stringify(queryKey);

/**
 * Keeps the queries whose key starts with `root`. `trim(data)` returns what to store, or nothing to
 * leave the stored copy as it is. What `isEssential` is never evicted to make room.
 */
export function keepOffline(
  root,
  { trim = (data) => data, isEssential = false } = {},
) {
  kept.set(root, { trim, isEssential });
  queryClient.setQueryDefaults([root], {
    gcTime: Infinity,
    staleTime: Infinity,
  });
}

function forget(name) {
  sizes.delete(name);
  return accountStorage.remove(name);
}

async function save(name, queryKey) {
  const { trim, isEssential } = kept.get(queryKey[0]);
  const whole = queryClient.getQueryData(queryKey);
  if (whole === undefined) return forget(name);
  const data = trim(whole);
  if (data === undefined) return;

  if (!isEssential) {
    const size = JSON.stringify(data).length;
    if (size > LARGEST_ENTRY) return forget(name);
    sizes.delete(name);
    sizes.set(name, size);
    let total = [...sizes.values()].reduce((sum, each) => sum + each, 0);
    for (const [oldest, oldSize] of sizes) {
      if (total <= BUDGET) break;
      total -= oldSize;
      await forget(oldest);
    }
  }
  await accountStorage.set(name, { queryKey, data, savedAt: Date.now() });
}

/** Resolves once everything that has changed is on the device. */
export async function saveOfflineCache() {
  clearTimeout(timer);
  timer = null;
  const waiting = [...changed];
  changed.clear();
  // A copy that does not fit is fetched again next time; nothing is lost with it.
  for (const [name, queryKey] of waiting)
    await save(name, queryKey).catch(() => forget(name));
}

function noteChange({ type, action, query: { queryKey } }) {
  if (
    !kept.has(queryKey[0]) ||
    !(type === "removed" || action?.type === "success")
  )
    return;
  changed.set(nameOf(queryKey), queryKey);
  timer ??= setTimeout(saveOfflineCache, SAVE_DELAY);
}

let stopWatching = () => {};

whileSignedIn({
  async start() {
    const entries = (await accountStorage.list(PREFIX)).map(
      ([, entry]) => entry,
    );
    for (const { queryKey, data } of entries.sort(
      (a, b) => a.savedAt - b.savedAt,
    )) {
      queryClient.setQueryData(queryKey, data);
      if (!kept.get(queryKey[0])?.isEssential)
        sizes.set(nameOf(queryKey), JSON.stringify(data).length);
    }
    stopWatching = queryClient.getQueryCache().subscribe(noteChange);
  },
  stop() {
    stopWatching();
    changed.clear();
    sizes.clear();
    return saveOfflineCache();
  },
});
