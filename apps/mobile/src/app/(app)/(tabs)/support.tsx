import type { LegendListRef } from "@legendapp/list/react-native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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
import { useOutbox } from "@/lib/support/outbox-provider";
import { useMarkRepliesRead, useSupportMessages } from "@/lib/support/queries";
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
  const listRef = useRef<LegendListRef>(null);
  const query = useSupportMessages();
  const composer = useComposer();
  const { notice, openContact } = useSupportContacts();
  const outboxState = useOutbox().state;
  const isOnline = useIsOnline();
  useRefreshOnFocus(queryKeys.supportMessages);
  useMarkRepliesRead(query.data?.[0]?.id);
  const items = buildThreadItems(query.data ?? [], outboxState, isOnline);
  const hasMessages = items.length > 0;

  function sendMessage() {
    composer.sendDraft();
    void listRef.current?.scrollToEnd({ animated: false });
  }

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
      footer={<MessageComposer composer={composer} onSend={sendMessage} />}
    >
      <View style={styles.notice}>
        {notice ? (
          <Banner tone="accent" message={notice} />
        ) : (
          <ThreadNotice query={query} hasMessages={hasMessages} />
        )}
      </View>
      {hasMessages ? (
        <MessageList ref={listRef} items={items} query={query} onEdit={composer.editMessage} />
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
