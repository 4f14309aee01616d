import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { HistoryScreen } from '../5-History/HistoryScreen';
import { MonthDetailScreen } from '../5-History/MonthDetailScreen';
import { MeetingsScreen } from '../7-Meetings/MeetingsScreen';
import { TalkFormScreen } from '../7-Meetings/TalkFormScreen';
import { useAppSelector } from '../state/hooks';
import { selectSessionStatus } from '../state/sessionSlice';
import { BottomBar } from './BottomBar';
import { LaunchScreen } from './LaunchScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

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
export function RootStack(): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  const isSignedIn = status === 'signedIn';
  const isSecretary = useAppSelector(state => state.session.profile?.member.role === 'secretary');

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn && (
        <Stack.Group screenOptions={SECTION_OPTIONS} screenLayout={renderSectionLayout}>
          <Stack.Screen name="Home" component={LaunchScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Meetings" component={MeetingsScreen} />
          {isSecretary && <Stack.Screen name="Secretary" component={LaunchScreen} />}
        </Stack.Group>
      )}
      {isSignedIn && <Stack.Screen name="MonthDetail" component={MonthDetailScreen} />}
      {isSignedIn && isSecretary && <Stack.Screen name="TalkForm" component={TalkFormScreen} />}
      {!isSignedIn && <Stack.Screen name="SignIn" component={LaunchScreen} />}
    </Stack.Navigator>
  );
}
