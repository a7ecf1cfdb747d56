/** The options of a `build.infiniteQuery` whose pages are `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  },
  // A list starts from its first page on each visit, because other screens add to it.
  keepUnusedDataFor: 0,
};
