import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createContext, type PropsWithChildren, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PinActionSheet } from "@/components/agents/pin-action-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import type { PinFields } from "@/lib/agents/management";
import { acceptInvitation, declineInvitation, type Invitation } from "@/lib/invitations/requests";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useHome } from "@/lib/queries/home";
import { useSession } from "@/lib/session/session";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatDayAndMonth, toLagosDate } from "@/lib/time/dates";
import { spacing, useTheme } from "@/lib/ui/theme";

const OpenInvitationContext = createContext<(invitation: Invitation) => void>(() => undefined);

/** Holds the sheet above the tabs, because an acceptance changes the role, which remounts them. */
export function InvitationSheetProvider({ children }: PropsWithChildren) {
  const [invitation, setInvitation] = useState<Invitation>();
  return (
    <OpenInvitationContext value={setInvitation}>
      {children}
      {invitation && (
        <InvitationSheet invitation={invitation} onClose={() => setInvitation(undefined)} />
      )}
    </OpenInvitationContext>
  );
}

/** A customer's unanswered invitations to become an agent. */
export function InvitationCards() {
  const openInvitation = use(OpenInvitationContext);
  return useHome().data?.invitations.map((invitation) => (
    <InvitationCard
      key={invitation.id}
      invitation={invitation}
      onPress={() => openInvitation(invitation)}
    />
  ));
}

function InvitationCard({ invitation, onPress }: { invitation: Invitation; onPress(): void }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.accentSurface;
  const isLargeText = useIsLargeText();
  const date = formatDayAndMonth(toLagosDate(invitation.expiresAt));
  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <ListRow
        title={t("invitations.received.cardTitle", { name: invitation.superAgentName })}
        subtitle={t("invitations.received.cardDetail", { date })}
        leading={!isLargeText && <Avatar icon="shop" tone="raised" />}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

interface InvitationSheetProps {
  invitation: Invitation;
  onClose(): void;
}

function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const { updateUser } = useSession();
  const home = useHome();
  const [isAccepting, setIsAccepting] = useState(false);

  function sendAcceptance(fields: PinFields) {
    return acceptInvitation(invitation.id, fields)
      .then(updateUser)
      .finally(() => void home.refetch());
  }

  return (
    <PinActionSheet
      texts={t("invitations.acceptance", { returnObjects: true })}
      contact={{ name: invitation.superAgentName, phone: invitation.superAgentPhone }}
      footer={
        !isAccepting && (
          <AnswerButtons
            invitation={invitation}
            onAccept={() => setIsAccepting(true)}
            onClose={onClose}
          />
        )
      }
      sendRequest={sendAcceptance}
      onClose={onClose}
    >
      {!isAccepting && (
        <GroupedSection>
          <ListRow
            icon="card"
            {...t("invitations.terms.sell", { returnObjects: true })}
            hasDivider
          />
          <ListRow
            icon="cash"
            {...t("invitations.terms.owe", { returnObjects: true })}
            hasDivider
          />
          <ListRow icon="wallet" {...t("invitations.terms.wallet", { returnObjects: true })} />
        </GroupedSection>
      )}
    </PinActionSheet>
  );
}

function AnswerButtons({
  invitation,
  onAccept,
  onClose,
}: InvitationSheetProps & { onAccept(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const home = useHome();
  const [reference] = useState(randomUUID);
  const decline = useMutation({
    mutationFn: () => declineInvitation(invitation.id, reference).finally(home.refetch),
    onSuccess: onClose,
  });
  return (
    <>
      <OfflineBanner />
      {decline.error && <Banner tone="danger" message={getErrorMessage(decline.error)} />}
      <Button
        label={t("invitations.received.accept")}
        disabled={!isOnline || decline.isPending}
        onPress={onAccept}
      />
      <Button
        variant="secondary"
        label={t("invitations.received.decline")}
        isLoading={decline.isPending}
        disabled={!isOnline}
        onPress={decline.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
