import { Stack } from "expo-router";

import { stackOptions } from "@/components/navigation/stack-options";
import { REQUEST_KINDS, useLiveUpdates } from "@/lib/live-updates/live-updates";
import { UnseenFailuresProvider } from "@/lib/payments/unseen-failures";
import { RequestTrackerProvider } from "@/lib/requests/tracker-provider";
import { useCurrentUser } from "@/lib/session/session";
import { SupportProvider } from "@/lib/support/support-provider";

// Keeps the tabs under a screen opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  return (
    <RequestTrackerProvider kinds={REQUEST_KINDS}>
      <UnseenFailuresProvider>
        <SupportProvider>
          <AppNavigator />
        </SupportProvider>
      </UnseenFailuresProvider>
    </RequestTrackerProvider>
  );
}

function AppNavigator() {
  const { role } = useCurrentUser();
  useLiveUpdates();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Protected guard={role !== "customer"} redirectTo="/">
        <Stack.Screen name="debt" />
        <Stack.Screen name="stock" />
        <Stack.Screen name="stock-movements" />
      </Stack.Protected>
      <Stack.Protected guard={role === "agent"} redirectTo="/">
        <Stack.Screen name="record-sale" />
        <Stack.Screen name="shop" />
      </Stack.Protected>
      <Stack.Protected guard={role === "super_agent"} redirectTo="/">
        <Stack.Screen name="add-agent" />
        <Stack.Screen name="agents/[id]" />
        <Stack.Screen name="allocate" />
        <Stack.Screen name="credit-limit" />
        <Stack.Screen name="recall" />
        <Stack.Screen name="record-payment" />
        <Stack.Screen name="report-lost" />
      </Stack.Protected>
    </Stack>
  );
}
