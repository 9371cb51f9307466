import { useIsOnline } from "@/lib/queries/connectivity";
import { useWallet } from "@/lib/queries/home";

export function useIsFrozen(): boolean {
  return useWallet()?.status === "frozen";
}

/** Whether the user can sell, allocate or recall cards now. */
export function useCanChangeStock(): boolean {
  const isOnline = useIsOnline();
  const isFrozen = useIsFrozen();
  return isOnline && !isFrozen;
}
