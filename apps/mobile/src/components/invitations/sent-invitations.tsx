import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PinActionSheet } from "@/components/agents/pin-action-sheet";
import { PagedList } from "@/components/queries/paged-list";
import { StaleDataBanner } from "@/components/queries/query-state";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCanSubmit, useRefreshAgentQueries } from "@/lib/agents/queries";
import { formatPhone } from "@/lib/formats/phone";
import {
  type Invitation,
  useSentInvitations,
  withdrawInvitation,
} from "@/lib/invitations/requests";
import { formatDayAndMonth, toLagosDate } from "@/lib/time/dates";

/** A super agent's unanswered invitations, under `header`. */
export function SentInvitations({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const query = useSentInvitations();
  const refreshAgentQueries = useRefreshAgentQueries();
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation>();
  return (
    <>
      <PagedList
        testID="invitation-list"
        query={query}
        header={
          <>
            <StaleDataBanner query={query} />
            {header}
            <SectionHeader title={t("invitations.sent.title")} />
          </>
        }
        emptyState={<EmptyState icon="personAdd" message={t("invitations.sent.empty")} />}
        errorTitle={t("invitations.sent.loadFailed")}
        onRefresh={refreshAgentQueries}
        renderRow={(invitation) => (
          <InvitationRow
            invitation={invitation}
            onWithdraw={() => setSelectedInvitation(invitation)}
          />
        )}
      />
      {selectedInvitation && (
        <PinActionSheet
          texts={t("invitations.withdrawal", { returnObjects: true })}
          contact={selectedInvitation}
          sendRequest={(fields) => withdrawInvitation(selectedInvitation.id, fields)}
          onClose={() => setSelectedInvitation(undefined)}
        />
      )}
    </>
  );
}

function InvitationRow({ invitation, onWithdraw }: { invitation: Invitation; onWithdraw(): void }) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit();
  const { name, phone, expiresAt } = invitation;
  const date = formatDayAndMonth(toLagosDate(expiresAt));
  return (
    <ListRow
      title={name}
      subtitle={t("invitations.sent.detail", { phone: formatPhone(phone), date })}
      leading={<Avatar name={name} />}
      value={
        <Text variant="detail" weight="medium" color="accent">
          {t("invitations.sent.withdraw")}
        </Text>
      }
      wrapsText
      hasDivider
      disabled={!canSubmit}
      onPress={onWithdraw}
    />
  );
}
