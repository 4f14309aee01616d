import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SignInCodeScreen } from '../1-Sign-In/SignInCodeScreen';
import { SignInLinkScreen } from '../1-Sign-In/SignInLinkScreen';
import { SignInScreen } from '../1-Sign-In/SignInScreen';
import { HomeScreen } from '../2-Home/HomeScreen';
import { ServiceYearScreen } from '../2-Home/ServiceYearScreen';
import { LogEntryScreen } from '../3-Activity-Log/LogEntryScreen';
import { ReportScreen } from '../4-Reports/ReportScreen';
import { HistoryScreen } from '../5-History/HistoryScreen';
import { MonthDetailScreen } from '../5-History/MonthDetailScreen';
import { ContactDetailScreen } from '../6-Return-Visits/ContactDetailScreen';
import { ContactFormScreen } from '../6-Return-Visits/ContactFormScreen';
import { ReturnVisitsScreen } from '../6-Return-Visits/ReturnVisitsScreen';
import { MeetingsScreen } from '../7-Meetings/MeetingsScreen';
import { TalkFormScreen } from '../7-Meetings/TalkFormScreen';
import { SecretaryScreen } from '../8-Secretary/SecretaryScreen';
import { MemberImportScreen } from '../8-Secretary/import/MemberImportScreen';
import { CongregationSettingsScreen } from '../8-Secretary/members/CongregationSettingsScreen';
import { MemberDetailScreen } from '../8-Secretary/members/MemberDetailScreen';
import { MemberFormScreen } from '../8-Secretary/members/MemberFormScreen';
import { PaperReportScreen } from '../8-Secretary/paper/PaperReportScreen';
import { MemberRecordScreen } from '../8-Secretary/records/MemberRecordScreen';
import { TotalsScreen } from '../8-Secretary/totals/TotalsScreen';
import { AboutScreen } from '../9-Settings/AboutScreen';
import { AccessDeniedScreen } from '../9-Settings/AccessDeniedScreen';
import { AccountScreen } from '../9-Settings/AccountScreen';
import { LocalDataScreen } from '../9-Settings/LocalDataScreen';
import { PasswordScreen } from '../9-Settings/PasswordScreen';
import { SettingsScreen } from '../9-Settings/SettingsScreen';
import { SyncStatusScreen } from '../9-Settings/SyncStatusScreen';
import { hideUndoToast } from '../components/toast';
import { useAppSelector } from '../state/hooks';
import type { SessionStatus } from '../state/sessionSlice';
import { BottomBar } from './BottomBar';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true } as const;
const SECTION_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

function renderSectionLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <BottomBar />
    </>
  );
}

/** The session decides which screens exist; the stack drops a screen when its condition ends. */
export function RootStack({ status }: { status: SessionStatus }): ReactElement {
  const isSignedIn = status === 'signedIn';
  const isSecretary = useAppSelector(state => state.session.profile?.member.role === 'secretary');
  const token = useAppSelector(state => state.session.token);
  // Undo would otherwise save one member's record in the next member's database.
  useEffect(hideUndoToast, [token]);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {isSignedIn && (
        <Stack.Group screenOptions={SECTION_OPTIONS} screenLayout={renderSectionLayout}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="ReturnVisits" component={ReturnVisitsScreen} />
          <Stack.Screen name="Meetings" component={MeetingsScreen} />
          {isSecretary && <Stack.Screen name="Secretary" component={SecretaryScreen} />}
        </Stack.Group>
      )}
      {isSignedIn && <Stack.Screen name="MonthDetail" component={MonthDetailScreen} />}
      {isSignedIn && <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />}
      {isSignedIn && <Stack.Screen name="ContactForm" component={ContactFormScreen} />}
      {isSignedIn && isSecretary && <Stack.Screen name="TalkForm" component={TalkFormScreen} />}
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="LogEntry" component={LogEntryScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ServiceYear" component={ServiceYearScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        </Stack.Group>
      )}
      {isSignedIn && isSecretary && (
        <Stack.Group>
          <Stack.Screen name="Totals" component={TotalsScreen} />
          <Stack.Screen name="PaperReport" component={PaperReportScreen} />
          <Stack.Screen name="MemberImport" component={MemberImportScreen} />
          <Stack.Screen name="MemberRecord" component={MemberRecordScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="MemberForm" component={MemberFormScreen} />
          <Stack.Screen name="CongregationSettings" component={CongregationSettingsScreen} />
        </Stack.Group>
      )}
      {status === 'accessDenied' ? (
        <Stack.Screen name="AccessDenied" component={AccessDeniedScreen} />
      ) : (
        !isSignedIn && (
          <Stack.Screen name="SignIn" component={SignInScreen} navigationKey={status} />
        )
      )}
      {status === 'expired' && <Stack.Screen name="LocalData" component={LocalDataScreen} />}
      {/* Every session offers these screens. The key closes them when the session changes. */}
      <Stack.Group navigationKey={`${status}:${token}`}>
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
