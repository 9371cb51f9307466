export const queries = {
  offlineTitle: "You’re offline",
  offline: "This isn’t saved on your phone yet. It will show when you’re back online.",
  checkNetwork: "Check your network connection.",
  refreshing: "Checking for updates…",
  refreshFailed: "Couldn’t refresh — last updated {{time}}",
  refreshFailedUndated: "Couldn’t refresh. This may have changed.",
  loadMoreFailed: "We couldn’t load more.",
  moreWhenOnline: "More will show when you’re back online.",
} as const;
