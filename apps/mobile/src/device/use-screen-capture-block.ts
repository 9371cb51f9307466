import { useEffect, useId, useState } from "react";

import { useDevice } from "./device-services";

/**
 * Blocks screenshots and screen recording while the calling component is mounted.
 * Returns true once the native call has settled.
 */
export function useScreenCaptureBlock(): boolean {
  const { screenCapture } = useDevice();
  const key = useId();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    void screenCapture.block(key).finally(() => setIsSettled(true));
    return () => void screenCapture.allow(key);
  }, [screenCapture, key]);

  return isSettled;
}
