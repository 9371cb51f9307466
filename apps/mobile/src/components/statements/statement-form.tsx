import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { DateRangeFields } from "@/components/transactions/date-range-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { isRefusal } from "@/lib/api/api-error";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import {
  STATEMENT_FORMATS,
  type StatementRequest,
  useStatementDownload,
} from "@/lib/statements/use-statement-download";
import { getErrorMessage } from "@/lib/text/error-messages";
import { getPresetRange, validateDateRange } from "@/lib/time/date-range";
import { getToday } from "@/lib/time/dates";

import { StatementResult } from "./statement-result";

function buildDefaultRequest(): StatementRequest {
  return { ...getPresetRange("last7Days", getToday()), format: "pdf" };
}

export function StatementForm() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [request, setRequest] = useState(buildDefaultRequest);
  const download = useStatementDownload();
  // The server limits the range of a statement and of statistics alike.
  const validationError = validateDateRange(request, useInputLimits().maxStatisticsDayCount);

  if (download.isSuccess) {
    return <StatementResult request={request} file={download.data} onReset={download.reset} />;
  }

  // The reset also discards a download in progress, which no longer matches the form.
  function updateRequest(changes: Partial<StatementRequest>) {
    download.reset();
    setRequest((current) => ({ ...current, ...changes }));
  }

  const footer = (
    <>
      {download.error && <Banner tone="danger" message={getErrorMessage(download.error)} />}
      <Button
        label={t(
          download.error && !isRefusal(download.error) ? "common.tryAgain" : "statements.submit",
        )}
        isLoading={download.isPending}
        disabled={!isOnline || validationError !== null}
        onPress={() => download.mutate(request)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <OfflineBanner />
      <DateRangeFields range={request} validationError={validationError} onChange={updateRequest} />
      <Field label={t("statements.format")} hint={t(`statements.formatHints.${request.format}`)}>
        <SegmentedControl
          options={STATEMENT_FORMATS.map((value) => ({
            value,
            label: t(`statements.formats.${value}`),
          }))}
          value={request.format}
          onChange={(format) => updateRequest({ format })}
        />
      </Field>
    </Screen>
  );
}
