import "@expo/metro-runtime";
import "./preview.css";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";

import { browserDevice } from "./device";
import { enableFontScaling, FontScaleProvider } from "./font-scale";

enableFontScaling();

void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia reads CanvasKit at import time, so Root must load after it.
  const { Root }: typeof import("@/root") = require("@/root");
  registerRootComponent(() => (
    <FontScaleProvider>
      <Root device={browserDevice} />
    </FontScaleProvider>
  ));
});
