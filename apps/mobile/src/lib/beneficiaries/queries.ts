import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import type { Beneficiary, BeneficiaryKind } from "./types";

/** Reads the saved recipients of one kind, most recently paid first. */
export function useBeneficiaries<Kind extends BeneficiaryKind>(
  kind: Kind,
): { query: UseInfiniteQueryResult; beneficiaries: Beneficiary<Kind>[] } {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.beneficiaries, kind],
    queryFn: ({ pageParam, signal }) =>
      callApi(
        apiClient.GET("/beneficiaries", {
          params: { query: { kind, cursor: pageParam || undefined } },
          signal,
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const hasKind = (item: Beneficiary): item is Beneficiary<Kind> => item.recipient.kind === kind;
  return { query, beneficiaries: items.filter(hasKind) };
}

function useCachedBeneficiariesUpdate() {
  const queryClient = useQueryClient();
  return (updateItems: (items: Beneficiary[]) => Beneficiary[]) =>
    queryClient.setQueriesData<InfiniteData<Schemas["BeneficiaryPage"]>>(
      { queryKey: queryKeys.beneficiaries },
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
        },
    );
}

export function useRenameBeneficiary(id: string) {
  const updateCache = useCachedBeneficiariesUpdate();
  return useMutation({
    mutationKey: queryKeys.beneficiaries,
    mutationFn: (label: string) =>
      callApi(
        apiClient.PATCH("/beneficiaries/{id}", {
          params: { path: { id } },
          body: { reference: randomUUID(), label },
        }),
      ),
    onSuccess: (renamed) =>
      updateCache((items) => items.map((item) => (item.id === id ? renamed : item))),
  });
}

export function useRemoveBeneficiary(id: string) {
  const updateCache = useCachedBeneficiariesUpdate();
  // With a new reference, a retry after a lost response would answer NOT_FOUND.
  const [reference] = useState(randomUUID);
  return useMutation({
    mutationKey: queryKeys.beneficiaries,
    mutationFn: () =>
      callApi(
        apiClient.DELETE("/beneficiaries/{id}", { params: { path: { id }, query: { reference } } }),
      ),
    onSuccess: () => updateCache((items) => items.filter((item) => item.id !== id)),
  });
}
