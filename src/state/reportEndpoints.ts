import { submitReport, unsubmitReport } from '../database/reportRepository';
import type { Month } from '../domain/records';
import type { ReportSubmission } from '../domain/reports';
import { localApi, writeDatabase } from './localApi';

export const reportEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    submitReport: build.mutation<void, ReportSubmission>({
      queryFn: writeDatabase(['reports'], (transaction, submission, now, profile) =>
        submitReport(transaction, submission, profile.congregation, now),
      ),
    }),
    unsubmitReport: build.mutation<void, Month>({
      queryFn: writeDatabase(['reports'], (transaction, month, now, profile) =>
        unsubmitReport(transaction, month, profile.congregation, now),
      ),
    }),
  }),
});

export const { useSubmitReportMutation, useUnsubmitReportMutation } = reportEndpoints;
