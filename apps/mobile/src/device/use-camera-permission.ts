import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDevice } from "./device-services";

const QUERY_KEY = ["cameraPermission"];

/** Reads the permission again whenever the app returns to the foreground, as from Settings. */
export function useCameraPermission() {
  const { camera } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }

  return { permission, requestPermission };
}
