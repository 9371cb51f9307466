import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Text } from "react-native";

import { LazyTab } from "@/components/navigation/lazy-tab";
import type { TabItem } from "@/device/device-services";

import { Tabs } from "./tabs";

const TABS: TabItem[] = [
  { routeName: "index", label: "Home", icon: "home" },
  { routeName: "support", label: "Support", icon: "chat", badge: "2" },
];

function renderTabs(initialUrl = "/") {
  const routes = {
    _layout: () => <Tabs tabs={TABS} />,
    index: () => <Text>Home content</Text>,
    sales: () => <Text>Sales content</Text>,
    support: () => (
      <LazyTab>
        <Text>Support content</Text>
      </LazyTab>
    ),
  };
  return renderRouter(routes, { initialUrl });
}

function getNativeTabProps() {
  const tabs = screen.container.queryAll(({ type }) => type.startsWith("RNSTabsScreen"));
  return tabs.map(({ props }) => props);
}

test("creates a native tab for each listed route only", async () => {
  await renderTabs();

  expect(getNativeTabProps().map(({ title }) => title)).toEqual(["Home", "Support"]);
});

test("shows a badge only on the tab that has one", async () => {
  await renderTabs();

  expect(getNativeTabProps().map(({ badgeValue }) => badgeValue)).toEqual([undefined, "2"]);
});

test("redirects a route without a tab to the first tab", async () => {
  const app = await renderTabs("/sales");

  expect(app.getPathname()).toBe("/");
});

test("does not mount a lazy tab at launch", async () => {
  await renderTabs();

  expect(screen.queryByText("Support content", { includeHiddenElements: true })).toBeNull();
});

test("mounts a lazy tab when it is focused", async () => {
  await renderTabs("/support");

  expect(screen.getByText("Support content")).toBeOnTheScreen();
});
