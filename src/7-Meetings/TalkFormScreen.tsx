import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '../components/FormScreen';
import { LocalErrorState } from '../components/LocalErrorState';
import type { ScreenProps } from '../navigation/routes';
import { useGetTalkFormDataQuery } from '../state/talkEndpoints';
import { TalkForm } from './TalkForm';

export function TalkFormScreen({ route }: ScreenProps<'TalkForm'>): ReactElement {
  // A new talk gets its id once, so that saving twice cannot create two.
  const [talkId] = useState(() => route.params?.talkId ?? createUuid());
  const { data, error, refetch } = useGetTalkFormDataQuery(talkId);
  if (data) {
    return <TalkForm talkId={talkId} isNew={!route.params?.talkId} data={data} />;
  }
  return <FormScreen>{error && <LocalErrorState failure={error} onRetry={refetch} />}</FormScreen>;
}
