import fc from "fast-check";
import { quoteOf } from "#protocol/messages";
import { api } from "../api";
import { stopServices } from "../lifecycle";
import { queryClient } from "../queryClient";
import {
  catchUp,
  extendRun,
  getRuns,
  historyQuery,
  receiveMessage,
} from "./history";

const channelId = "channel";
const PAGE = 3;
const MAX_CATCH_UP = 6;

/** A channel with tiny pages. An answer is made when asked for, and arrives when the test lets it. */
function createChannel() {
  const rows = [];
  const channel = { revision: 0, answers: [] };
  const shown = (row) => ({
    ...row,
    parent: row.parentId ? quoteOf(rows[row.parentId - 1]) : null,
  });

  function page({ before, after, at = rows.length }) {
    const last = Math.min(
      rows.length,
      before ? before - 1 : after ? after + PAGE : at,
    );
    const first = after ? after + 1 : Math.max(1, last - PAGE + 1);
    const items = rows.slice(first - 1, last).map(shown);
    return { items, hasOlder: first > 1, hasNewer: last < rows.length };
  }

  function changes({ since }) {
    const items = rows.filter(({ revision }) => revision > since).map(shown);
    return { items, isTooFarBehind: items.length > MAX_CATCH_UP };
  }

  api.defaults.adapter = ({ url, params }) => {
    const answer = url.endsWith("changes") ? changes(params) : page(params);
    const data = JSON.stringify({ ...answer, revision: channel.revision });
    return new Promise((resolve) =>
      channel.answers.push(() => resolve({ status: 200, data })),
    );
  };

  return Object.assign(channel, {
    all: () => rows.map(shown),
    post(target) {
      const id = rows.length + 1;
      const parentId = target % id || null;
      rows.push({
        id,
        channelId,
        position: id,
        revision: ++channel.revision,
        parentId,
        attachments: [],
        text: "",
      });
      return shown(rows.at(-1));
    },
    change(target) {
      const revision = ++channel.revision;
      return shown(
        Object.assign(rows[target % rows.length], {
          revision,
          text: `as of ${revision}`,
        }),
      );
    },
  });
}

const STEP = fc.tuple(
  fc.constantFrom(
    "post",
    "change",
    "change",
    "hear",
    "hear",
    "lose",
    "answer",
    "answer",
    "older",
    "newer",
  ),
  fc.nat(50),
);

const nextTurn = () => new Promise(setImmediate);

it("ends equal to the server, however events and answers are reordered or lost", async () => {
  const property = fc.asyncProperty(
    fc.array(STEP, { minLength: 20, maxLength: 60 }),
    async (steps) => {
      await stopServices({});
      queryClient.clear();
      const channel = createChannel();
      for (let count = 0; count < 9; count++) channel.post(count >> 1);
      const excerpt = { at: 4 };
      const events = [];
      const work = [null, excerpt].map((anchor) =>
        queryClient.prefetchQuery({
          ...historyQuery(channelId, anchor),
          gcTime: Infinity,
        }),
      );
      const takeOne = (list, index) => list.splice(index % list.length, 1)[0];
      const extend = (anchor, side, flag) =>
        queryClient.getQueryData(historyQuery(channelId, anchor).queryKey)?.[
          flag
        ] && work.push(extendRun(channelId, anchor, side));

      for (const [action, number] of steps) {
        ({
          post: () => events.push([channel.post(number), { isNew: true }]),
          change: () => events.push([channel.change(number)]),
          hear: () =>
            events.length > 0 &&
            work.push(receiveMessage(...takeOne(events, number))),
          lose: () => takeOne(events, number),
          answer: () => takeOne(channel.answers, number)?.(),
          older: () => extend(number % 2 ? excerpt : null, "older", "hasOlder"),
          newer: () => extend(excerpt, "newer", "hasNewer"),
        })[action]();
        await nextTurn();
      }

      let isDone = false;
      Promise.all(work)
        .then(() => catchUp(channelId, channel.revision))
        .finally(() => (isDone = true));
      while (!isDone) await nextTurn(channel.answers.shift()?.());

      const truth = JSON.parse(JSON.stringify(channel.all()));
      expect(getRuns(channelId)).toHaveLength(2);
      for (const { items, hasNewer } of getRuns(channelId)) {
        const last = hasNewer ? items.at(-1).position : truth.length;
        expect(items).toEqual(truth.slice(items[0].position - 1, last));
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 100 });
});
