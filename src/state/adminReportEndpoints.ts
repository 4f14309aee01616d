import { downloadBase64 } from '../api/client';
import type { Schemas } from '../api/schemas';
import type { Month } from '../domain/records';
import { requestServer, serverApi } from './serverApi';

/** Without `groupName`, the whole congregation. */
export interface ReportFilter {
  month: Month;
  groupName?: string;
}

interface ReportKey {
  memberId: string;
  month: Month;
}

export type CsvRequest =
  | { url: '/admin/reports.csv'; params: ReportFilter }
  | {
      url: '/admin/records.csv' | `/admin/members/${string}/record.csv`;
      params: { serviceYear: number };
    };

const adminReportEndpoints = serverApi.injectEndpoints({
  endpoints: build => ({
    getAdminReports: build.query<Schemas['AdminReportsResponse'], ReportFilter>({
      queryFn: requestServer((api, params) =>
        api.get<Schemas['AdminReportsResponse']>('/admin/reports', { params }),
      ),
      providesTags: ['admin'],
    }),
    getReportTrend: build.query<Schemas['MonthTotals'][], ReportFilter>({
      queryFn: requestServer((api, params) =>
        api.get<Schemas['MonthTotals'][]>('/admin/reports/trend', { params }),
      ),
      providesTags: ['admin'],
    }),
    getMemberRecord: build.query<
      Schemas['MemberRecord'],
      { memberId: string; serviceYear: number }
    >({
      queryFn: requestServer((api, { memberId, ...params }) =>
        api.get<Schemas['MemberRecord']>(`/admin/members/${memberId}/record`, { params }),
      ),
      providesTags: ['admin'],
    }),
    enterReport: build.mutation<void, ReportKey & Schemas['PaperReportRequest']>({
      queryFn: requestServer((api, { memberId, month, ...body }) =>
        api.put(`/admin/members/${memberId}/reports/${month}`, body),
      ),
      invalidatesTags: ['admin'],
    }),
    withdrawReport: build.mutation<void, ReportKey>({
      queryFn: requestServer((api, { memberId, month }) =>
        api.delete(`/admin/members/${memberId}/reports/${month}`),
      ),
      invalidatesTags: ['admin'],
    }),
    closeMonth: build.mutation<void, { month: Month } & Schemas['CloseMonthRequest']>({
      queryFn: requestServer((api, { month, ...body }) =>
        api.put(`/admin/closed-months/${month}`, body),
      ),
      invalidatesTags: ['admin'],
    }),
    reopenMonth: build.mutation<void, Month>({
      queryFn: requestServer((api, month) => api.delete(`/admin/closed-months/${month}`)),
      invalidatesTags: ['admin'],
    }),
    remindMembers: build.mutation<Schemas['ReminderResponse'], ReportFilter>({
      queryFn: requestServer((api, body) =>
        api.post<Schemas['ReminderResponse']>('/admin/reminders', body),
      ),
    }),
    downloadCsv: build.mutation<string, CsvRequest>({
      queryFn: requestServer(async (api, { url, params }) => ({
        data: await downloadBase64(api, url, { params }),
      })),
    }),
  }),
});

export const {
  useGetAdminReportsQuery,
  useGetReportTrendQuery,
  useGetMemberRecordQuery,
  useEnterReportMutation,
  useWithdrawReportMutation,
  useCloseMonthMutation,
  useReopenMonthMutation,
  useRemindMembersMutation,
  useDownloadCsvMutation,
} = adminReportEndpoints;
