import { agents } from "./agents";
import { auth } from "./auth";
import { beneficiaries } from "./beneficiaries";
import { cardRecovery } from "./card-recovery";
import { cards } from "./cards";
import { common } from "./common";
import { dates } from "./dates";
import { errors } from "./errors";
import { home } from "./home";
import { payments } from "./payments";
import { profile } from "./profile";
import { purchases } from "./purchases";
import { queryState } from "./query-state";
import { receipt } from "./receipt";
import { send } from "./send";
import { statistics } from "./statistics";
import { support } from "./support";
import { transactionRow } from "./transaction-row";
import { transactions } from "./transactions";

export const en = {
  agents,
  auth,
  beneficiaries,
  cardRecovery,
  cards,
  common,
  dates,
  errors,
  home,
  payments,
  profile,
  purchases,
  queryState,
  receipt,
  send,
  statistics,
  support,
  transactionRow,
  transactions,
};
