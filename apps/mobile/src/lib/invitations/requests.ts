import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import type { PinFields } from "@/lib/agents/management";
import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas, User } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

export type Invitation = Schemas["InvitationResponse"];

export function useSentInvitations() {
  return useInfiniteQuery({
    queryKey: queryKeys.agentOverview("invitations"),
    queryFn: ({ pageParam, signal }) => {
      const params = { query: { cursor: pageParam || undefined } };
      return callApi(apiClient.GET("/superagent/invitations", { params, signal }));
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useInviteeLookup(phone: string | undefined) {
  return useQuery({
    queryKey: queryKeys.lookup("invitee", { phone }),
    queryFn: phone
      ? ({ signal }) =>
          callApi(apiClient.GET("/superagent/invitee", { params: { query: { phone } }, signal }))
      : skipToken,
    // An invitation changes the answer for the same number.
    gcTime: 0,
  });
}

export function sendInvitation(phone: string, fields: PinFields): Promise<Invitation> {
  return callApi(apiClient.POST("/superagent/invitations", { body: { ...fields, phone } }));
}

export function withdrawInvitation(id: string, body: PinFields): Promise<unknown> {
  const params = { path: { id } };
  return callApi(apiClient.POST("/superagent/invitations/{id}/withdrawal", { params, body }));
}

export function acceptInvitation(id: string, body: PinFields): Promise<User> {
  const params = { path: { id } };
  return callApi(apiClient.POST("/invitations/{id}/acceptance", { params, body }));
}

export function declineInvitation(id: string, reference: string): Promise<unknown> {
  const params = { path: { id } };
  return callApi(apiClient.POST("/invitations/{id}/decline", { params, body: { reference } }));
}
