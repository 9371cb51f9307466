import { useMutation } from "@tanstack/react-query";

import { type LocalFile, useDevice } from "@/device/device-services";
import { apiClient, callApi, createApiFetch } from "@/lib/api/client";
import type { DateRange } from "@/lib/time/date-range";

export const STATEMENT_FORMATS = ["pdf", "csv"] as const;

// The largest statement takes the server several seconds and is about 2 MB.
const DOWNLOAD_TIMEOUT_MS = 90_000;

export interface StatementRequest extends DateRange {
  format: (typeof STATEMENT_FORMATS)[number];
}

export function useStatementDownload() {
  const { sharing } = useDevice();

  async function downloadStatement(query: StatementRequest): Promise<LocalFile> {
    const buffer = await callApi(
      apiClient.GET("/statement", {
        params: { query },
        parseAs: "arrayBuffer",
        fetch: createApiFetch(DOWNLOAD_TIMEOUT_MS),
      }),
    );
    const baseName = `Kaadi-statement-${query.startDate}-to-${query.endDate}`;
    return sharing.saveFile({ baseName, format: query.format }, new Uint8Array(buffer));
  }

  return useMutation({ mutationFn: downloadStatement });
}
