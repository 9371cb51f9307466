import { registerRootComponent } from "expo";

import { nativeDevice } from "@/device/native";
import { Root } from "@/root";

registerRootComponent(() => <Root device={nativeDevice} />);
