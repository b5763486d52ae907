import { api } from "../api";
import { queryClient } from "../queryClient";
import { getCards, refreshCards, updateCard } from "./cards";

afterEach(() => queryClient.clear());

it("resolves a refresh after one fetch, though changes keep asking for more", async () => {
  const answers = [];
  jest
    .spyOn(api, "get")
    .mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
  const fetchesBegun = async (count) => {
    while (answers.length < count)
      await new Promise((resolve) => setTimeout(resolve));
  };

  const refreshed = refreshCards();
  await fetchesBegun(1);
  updateCard("trip", () => ({ unreadCount: 1 }));
  answers[0]({ items: [{ id: "trip" }] });
  await refreshed;
  expect(getCards()).toEqual([{ id: "trip" }]);

  await fetchesBegun(2);
  expect(answers).toHaveLength(2);
});
