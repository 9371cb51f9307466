import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LazyTab } from "@/components/navigation/lazy-tab";
import { AttachmentSheet } from "@/components/support/attachment-sheet";
import { MessageComposer } from "@/components/support/message-composer";
import { MessageList } from "@/components/support/message-list";
import { ThreadNotice } from "@/components/support/thread-notice";
import { ThreadPlaceholder } from "@/components/support/thread-placeholder";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/tab-screen";
import { useIsOnline } from "@/lib/queries/connectivity";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { useSupportContacts } from "@/lib/support/contacts";
import { isDraftEmpty } from "@/lib/support/draft";
import { useSupportMessages } from "@/lib/support/queries";
import { useReadReceipts } from "@/lib/support/read-receipts";
import { useOutboxMessages, useSupportStores } from "@/lib/support/support-provider";
import { buildThreadItems } from "@/lib/support/thread-items";
import { useComposer } from "@/lib/support/use-composer";
import { spacing } from "@/lib/ui/theme";

export default function SupportTab() {
  return (
    <LazyTab>
      <SupportScreen />
    </LazyTab>
  );
}

function SupportScreen() {
  const { t } = useTranslation();
  const query = useSupportMessages();
  const composer = useComposer();
  const { notice, openContact } = useSupportContacts();
  const outboxMessages = useOutboxMessages();
  const delivery = useStore(useSupportStores().outbox.deliveryStore);
  const isOnline = useIsOnline();
  useRefreshOnFocus(queryKeys.supportMessages);
  const messages = query.data?.pages.flatMap((page) => page.items) ?? [];
  const { setVisibleReferences, hasUnreadReplyAbove } = useReadReceipts(messages);
  const items = buildThreadItems(messages, outboxMessages, delivery, isOnline);
  const hasMessages = items.length > 0;

  return (
    <TabScreen
      title={t("support.title")}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="call"
            label={t("support.contact.phone")}
            onPress={() => openContact("phone")}
          />
          <IconButton
            icon="mail"
            label={t("support.contact.email")}
            onPress={() => openContact("email")}
          />
        </>
      }
      contentStyle={styles.content}
      footer={<MessageComposer composer={composer} />}
    >
      <View style={styles.notice}>
        {notice ? (
          <Banner tone="accent" message={notice} />
        ) : (
          <ThreadNotice
            query={query}
            hasMessages={hasMessages}
            hasUnreadReplyAbove={hasUnreadReplyAbove}
          />
        )}
      </View>
      {hasMessages ? (
        <MessageList
          items={items}
          query={query}
          onEdit={composer.editMessage}
          onVisibleReferencesChange={setVisibleReferences}
        />
      ) : (
        <ThreadPlaceholder
          query={query}
          showsTopics={isDraftEmpty(composer.draft)}
          onSelectTopic={composer.setAttachmentStep}
        />
      )}
      <AttachmentSheet composer={composer} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // With large text and the keyboard open, the composer needs the space of the notice too.
  content: { overflow: "hidden" },
  notice: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
