import { Stack } from "expo-router";

import { stackOptions } from "@/components/navigation/stack-options";
import { OutboxProvider } from "@/lib/support/outbox-provider";

// Keeps the tabs under a screen opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  return (
    <OutboxProvider>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </OutboxProvider>
  );
}
