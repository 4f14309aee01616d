import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/schemas';
import type { CalendarDate, Month } from '../domain/records';
import type { ReportFilter } from '../state/adminReportEndpoints';

/** Every screen and its parameters. */
export type RouteParams = {
  SignIn: undefined;
  SignInCode: { congregationCode: string; email: string } | undefined;
  SignInLink: { token?: string };
  AccessDenied: undefined;
  LocalData: undefined;

  Home: undefined;
  ServiceYear: undefined;
  /** With `timerMinutes`, saving also takes the time off the timer. */
  LogEntry: { entryId?: string; date?: CalendarDate; timerMinutes?: number } | undefined;
  Report: { month: Month; participated?: boolean };

  History: undefined;
  MonthDetail: { month: Month };

  ReturnVisits: undefined;
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string } | undefined;

  Meetings: undefined;
  TalkForm: { talkId?: string } | undefined;

  Secretary: undefined;
  Totals: ReportFilter;
  PaperReport: {
    filter: ReportFilter;
    member: Pick<Schemas['MissingMember'], 'id' | 'displayName' | 'reportingRole'>;
    report?: Schemas['ReceivedReport'];
    nextMemberIds?: string[];
  };
  MemberImport: undefined;
  MemberRecord: { memberId: string };
  MemberDetail: { memberId: string };
  MemberForm: { memberId?: string } | undefined;
  CongregationSettings: undefined;

  Settings: undefined;
  Account: undefined;
  Password: undefined;
  About: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
