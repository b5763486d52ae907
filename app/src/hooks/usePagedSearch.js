import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { api } from "@/services/api";

const TYPING_PAUSE = 200;

/** A list can shift between two pages, which would otherwise show an item twice. */
const joinPages = ({ pages }) => [
  ...new Map(
    pages.flatMap(({ items }) => items).map((item) => [item.id, item]),
  ).values(),
];

/** The items of a route that takes `q` and `offset`, for what has been `typed` once typing pauses. */
export function usePagedSearch(queryKey, path, typed) {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return useInfiniteQuery({
    queryKey: [...queryKey, q],
    queryFn: ({ pageParam: offset, signal }) =>
      api.get(path, { params: { q, offset }, signal }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    placeholderData: keepPreviousData,
    select: joinPages,
  });
}
