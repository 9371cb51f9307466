import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { groupDigits } from "@/lib/formats/digits";
import { useIsOnline } from "@/lib/queries/connectivity";
import { isUnresolved, type TrackedRequest } from "@/lib/requests/request-store";
import type { ResultDescription } from "@/lib/requests/tracker";
import { useRequestTracker, useTrackedRequests } from "@/lib/requests/tracker-provider";
import { i18n } from "@/lib/text/i18n";

function getRequestTexts({ kind, subject }: TrackedRequest) {
  const texts = i18n.t(`requests.kinds.${kind}`, { returnObjects: true });
  const name = subject
    ? i18n.t("requests.banner.nameWithSubject", { name: texts.name, subject: groupDigits(subject) })
    : texts.name;
  return { ...texts, name };
}

/** Reports the requests that no screen shows, one at a time: unresolved ones, then outcomes. */
export function RequestBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const tracker = useRequestTracker();
  const requests = useTrackedRequests().filter(({ resultListener }) => !resultListener);
  const unresolvedRequests = requests.filter(isUnresolved);
  const request = unresolvedRequests.at(0) ?? requests.at(0);
  if (!request) return null;

  const acknowledgeOutcome = () => tracker.acknowledgeOutcome(request.reference);
  if (request.result) {
    const description = tracker.getKind(request.kind).describeResult(request.result);
    return <ResultBanner {...description} onSeen={acknowledgeOutcome} />;
  }
  const texts = getRequestTexts(request);
  if (request.status === "notSent") {
    return <Banner message={t("requests.banner.notSent", texts)} onDismiss={acknowledgeOutcome} />;
  }
  const canCheck = isOnline && !request.hasLookupFailed;
  const message = t(canCheck ? "requests.banner.unknown" : "requests.banner.unreachable", texts);
  const count = unresolvedRequests.length - 1;
  return (
    <Banner
      tone="warning"
      icon="clock"
      message={count > 0 ? t("requests.banner.more", { message, count }) : message}
    />
  );
}

/** An outcome that stays on screen until the user opens or dismisses it. */
export function ResultBanner({
  message,
  href,
  tone = "accent",
  onSeen,
}: ResultDescription & { onSeen(): void }) {
  const { t } = useTranslation();

  function openResult() {
    onSeen();
    router.push(href);
  }

  return (
    <Banner
      tone={tone}
      message={message}
      action={{ label: t("requests.banner.view"), onPress: openResult }}
      onDismiss={onSeen}
    />
  );
}
