import { useEffect, useState } from "react";

/**
 * A list's props for paging through an infinite query. The list reports its end only once, and never while
 * empty, so the wish for more is kept through other fetches, failures and pages with nothing in them.
 */
export function useNextPage(query) {
  const { data = [], hasNextPage, isFetching, error, fetchNextPage } = query;
  const [lengthAtEnd, setLengthAtEnd] = useState(0);
  const isDue =
    lengthAtEnd === data.length && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, fetchNextPage, query.dataUpdatedAt]);

  return {
    onEndReached: () => setLengthAtEnd(data.length),
    onEndReachedThreshold: 1,
  };
}
