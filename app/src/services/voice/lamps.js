/** "Up for talking". Lamps go out by the server's clock, without being told. */
import { serverNow } from "@/store/connection";
import { lampsStore } from "@/store/voice";
import { api } from "../api";

let timer;
let changeCount = 0;

function show(lamps) {
  const left = ({ endsAt }) => Date.parse(endsAt) - serverNow();
  const lit = lamps.filter((lamp) => left(lamp) > 0);
  const byGroup = {};
  for (const lamp of lit) (byGroup[lamp.groupId] ??= []).push(lamp);
  lampsStore.setState(byGroup, true);

  clearTimeout(timer);
  if (lit.length > 0)
    timer = setTimeout(() => show(lit), Math.min(...lit.map(left)));
}

export function setLampsOf(groupId, lamps) {
  changeCount += 1;
  show(Object.values({ ...lampsStore.getState(), [groupId]: lamps }).flat());
}

export const clearLamps = () => show([]);

/** An answer that a live change has overtaken is asked for again. */
export async function refreshLamps() {
  const seenCount = changeCount;
  const { items } = await api.get("/lamps");
  if (seenCount === changeCount) show(items);
  else await refreshLamps();
}

export async function setMyLamp(groupId, isLit) {
  const method = isLit ? "put" : "delete";
  const url = `/groups/${groupId}/lamp`;
  const { items } = await api.request({ method, url, data: {} });
  setLampsOf(groupId, items);
}
