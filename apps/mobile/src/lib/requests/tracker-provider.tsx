import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { queryKeys } from "@/lib/queries/keys";
import { useCurrentUser } from "@/lib/session/session";

import { isUnresolved, type RequestKindName, type TrackedRequest } from "./request-store";
import { type RequestKind, RequestTracker } from "./tracker";

const OUTCOME_POLL_INTERVAL_MS = 3000;

const TrackerContext = createContext<RequestTracker | null>(null);

interface RequestTrackerProviderProps {
  kinds: readonly RequestKind[];
  children: ReactNode;
}

/** Holds the requests above every screen, so that they resolve wherever the user goes. */
export function RequestTrackerProvider({ kinds, children }: RequestTrackerProviderProps) {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const [tracker] = useState(() => new RequestTracker(userId, queryClient, kinds));
  const [isRestored, setIsRestored] = useState(false);
  const hasUnknownOutcome = useStore(tracker.store, ({ requests }) =>
    requests.some(({ status }) => status === "unknown"),
  );

  useEffect(() => {
    void tracker
      .restoreRequests()
      .catch(console.warn)
      .then(() => setIsRestored(true));
  }, [tracker]);

  // A query, so that polling pauses offline and in the background, and resumes at once.
  useQuery({
    queryKey: queryKeys.requestOutcomes,
    queryFn: () => tracker.checkOutcomes().then(() => null),
    enabled: hasUnknownOutcome,
    refetchInterval: OUTCOME_POLL_INTERVAL_MS,
    staleTime: 0,
    notifyOnChangeProps: [],
  });

  return isRestored ? <TrackerContext value={tracker}>{children}</TrackerContext> : null;
}

export function useRequestTracker(): RequestTracker {
  const tracker = use(TrackerContext);
  if (!tracker) throw new Error("useRequestTracker must be called inside RequestTrackerProvider");
  return tracker;
}

export function useTrackedRequests(): TrackedRequest[] {
  return useStore(useRequestTracker().store, ({ requests }) => requests);
}

/** Returns the oldest unresolved request of `kind`, or of any kind. */
export function useUnresolvedRequest(kind?: RequestKindName): TrackedRequest | undefined {
  return useTrackedRequests().find(
    (request) => isUnresolved(request) && (!kind || request.kind === kind),
  );
}
