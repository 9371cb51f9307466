export const queries = {
  offline: "This isn’t saved on your phone yet. It will show when you’re back online.",
  loadMoreFailed: "We couldn’t load more.",
  moreWhenOnline: "More will show when you’re back online.",
} as const;
