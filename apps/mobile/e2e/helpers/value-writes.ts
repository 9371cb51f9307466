import type { Page } from "@playwright/test";

import type { TransactionType } from "@/lib/api/types";

import { createApiClient, readBody } from "./api";
import { enterPin, pressButton } from "./app";
import { enterPartialCardPin, submitSerial } from "./card-recovery";
import { addNewCard, selectDepositAccount } from "./cards";
import { createCard, createUser, setProviderMode, type TestUser } from "./dev-routes";
import { fillField, openConfirmation, selectBankRecipient, selectOption } from "./payments";
import { createDeposit } from "./transactions";

/** One user's way through a form. */
export interface WriteForm {
  user: TestUser;
  screenPath: string;
  fillForm(page: Page): Promise<void>;
  confirm(page: Page): Promise<void>;
  /** Returns how many of these writes the server has applied. */
  countWrites(): Promise<number>;
}

export interface ValueWrite {
  name: string;
  apiPath: string;
  /** Shown when the write is accepted while its form is open. */
  successText: string;
  /** Shown on Home when the write was accepted before a restart. */
  earlierText: RegExp;
  createForm(): Promise<WriteForm>;
}

async function createPaymentForm(
  type: TransactionType,
  screenPath: string,
  fillFields: (page: Page) => Promise<void>,
  hasEmptyWallet = type.startsWith("card_"),
): Promise<WriteForm> {
  const user = await createUser(hasEmptyWallet ? {} : { balanceKobo: 1_000_000 });
  const params = { query: { type: [type] } };
  return {
    user,
    screenPath,
    fillForm: (page) => fillFields(page).then(() => openConfirmation(page)),
    confirm: (page) =>
      type === "card_deposit"
        ? pressButton(page, "Confirm deposit")
        : enterPin(page, user.transactionPin),
    countWrites: async () =>
      (await readBody(createApiClient(user).GET("/transactions", { params }))).items.length,
  };
}

/** The wallet holds only the refund, so a fee would make the resend fail. */
async function createResendForm(): Promise<WriteForm> {
  const form = await createPaymentForm("transfer_bank", "/send", async () => {}, true);
  await setProviderMode(form.user, "failed");
  const deposit = await createDeposit(form.user, 50_000);
  await setProviderMode(form.user, "successful");
  return { ...form, screenPath: `/send?repeatId=${deposit.id}` };
}

async function fillNewCardPin(page: Page): Promise<void> {
  await fillField(page, "Card PIN", (await createCard({ valueKobo: 50_000 })).cardPin);
}

async function enterAmount(page: Page): Promise<void> {
  for (const digit of "500") await pressButton(page, digit);
}

export const PAYMENT_WRITES: ValueWrite[] = [
  {
    name: "wallet funding",
    apiPath: "/cards/redeem",
    successText: "Added to your wallet",
    earlierText: /^Your earlier card added ₦500.00/,
    createForm: () => createPaymentForm("card_fund", "/fund", fillNewCardPin),
  },
  {
    name: "card recovery",
    apiPath: "/cards/recover",
    successText: "Added to your wallet",
    earlierText: /^Your earlier card added ₦500.00/,
    createForm: () =>
      createPaymentForm("card_fund", "/fund/recover", async (page) => {
        const { serial, cardPin } = await createCard({ valueKobo: 50_000 });
        await submitSerial(page, serial);
        await enterPartialCardPin(page, `?${cardPin.slice(1)}`);
      }),
  },
  {
    name: "deposit",
    apiPath: "/deposits",
    successText: "Deposited to Babatunde Bello",
    earlierText: /₦500.00 \(Babatunde Bello, GTBank deposit\) went through/,
    createForm: () =>
      createPaymentForm("card_deposit", "/deposit", async (page) => {
        await selectDepositAccount(page);
        await fillNewCardPin(page);
      }),
  },
  {
    name: "deposit of two cards",
    apiPath: "/deposits",
    successText: "Deposited to Babatunde Bello",
    earlierText: /₦1,500.00 \(Babatunde Bello, .*\) went through/,
    createForm: () =>
      createPaymentForm("card_deposit", "/deposit", async (page) => {
        await selectDepositAccount(page);
        await addNewCard(page, 100_000);
        await addNewCard(page, 50_000);
      }),
  },
  {
    name: "free resend",
    apiPath: "/transfers",
    successText: "Sent to Chinedu Etim",
    earlierText: /₦500.00 \(Chinedu Etim, GTBank\) went through/,
    createForm: createResendForm,
  },
  {
    name: "wallet transfer",
    apiPath: "/transfers",
    successText: "Sent to Tunde Adeyemi",
    earlierText: /₦500.00 \(Tunde Adeyemi, Wallet\) went through/,
    createForm: () =>
      createPaymentForm("transfer_wallet", "/send", async (page) => {
        await fillField(
          page,
          "Phone number",
          (await createUser({ fullName: "Tunde Adeyemi" })).phone,
        );
        await pressButton(page, "Continue");
        await enterAmount(page);
      }),
  },
  {
    name: "bank transfer",
    apiPath: "/transfers",
    successText: "Sent to Babatunde Bello",
    earlierText: /₦500.00 \(Babatunde Bello, GTBank\) went through/,
    createForm: () =>
      createPaymentForm("transfer_bank", "/send", async (page) => {
        await selectBankRecipient(page);
        await enterAmount(page);
      }),
  },
  {
    name: "airtime",
    apiPath: "/airtime",
    successText: "Airtime sent to",
    earlierText: /₦500.00 \(\w+ airtime, .*\) went through/,
    createForm: () =>
      createPaymentForm("airtime", "/airtime", (page) => selectOption(page, "₦500")),
  },
  {
    name: "data",
    apiPath: "/data",
    successText: "Data sent to 0802 000 0001",
    earlierText: /₦2,000.00 \(.*0802 000 0001\) went through/,
    createForm: () =>
      createPaymentForm("data", "/data", async (page) => {
        await fillField(page, "Phone number", "08020000001");
        await pressButton(page, "Monthly");
        await selectOption(page, "3GB · 30 days, ₦2,000.00");
      }),
  },
  {
    name: "bill",
    apiPath: "/bills",
    successText: "Paid to Ikeja Electric",
    earlierText: /₦3,000.00 \(Ikeja Electric.*\) went through/,
    createForm: () =>
      createPaymentForm("bill", "/bills", async (page) => {
        await pressButton(page, "Ikeja Electric");
        await fillField(page, "Meter number", "45012345678");
        await selectOption(page, "₦3,000");
      }),
  },
];
