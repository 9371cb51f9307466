import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/device-services";
import { appConfig } from "@/lib/api/app-config";
import { formatPhone } from "@/lib/formats/phone";

const NOTICE_DURATION_MS = 8000;

const { supportPhone, supportEmail } = appConfig;

export const SUPPORT_CONTACTS = {
  phone: {
    icon: "call",
    address: formatPhone(supportPhone),
    url: `tel:${supportPhone.replace(/[^\d+]/g, "")}`,
  },
  email: { icon: "mail", address: supportEmail, url: `mailto:${supportEmail}` },
} as const;

export type ContactKind = keyof typeof SUPPORT_CONTACTS;

/** Opens the dialler or mail app. Without one, it copies the address and sets `notice`. */
export function useSupportContacts(): {
  notice: string | undefined;
  openContact: (kind: ContactKind) => Promise<void>;
} {
  const { t } = useTranslation();
  const { openUrl, clipboard } = useDevice();
  const [notice, setNotice] = useState<string>();

  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(() => setNotice(undefined), NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  async function openContact(kind: ContactKind): Promise<void> {
    const { address, url } = SUPPORT_CONTACTS[kind];
    await openUrl(url).catch(async () => {
      await clipboard.setText(address);
      setNotice(t("support.contact.copied", { address }));
    });
  }

  return { notice, openContact };
}
