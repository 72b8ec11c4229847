import { countOf } from '@porchlight/domain';
import { Button, Text } from '../../components/common';
import { useClient, useQueue, useSession } from '../../hooks/useClient';
import { PageScroll, TabPage } from '../../layouts';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { Pages } from '../pages';

function SignIn() {
  const client = useClient();
  return <SignInScreen onSignIn={(credentials) => client.signIn(credentials)} />;
}

function Profile() {
  const client = useClient();
  const pending = useQueue((queue) => queue.pending.length);
  return (
    <TabPage lead={useSession().user.name} title="Profile">
      <PageScroll>
        <Text>{countOf(pending, 'pending change')}</Text>
        <Button label="Sync now" onPress={() => client.syncNow()} />
        <Button label="Sign out" onPress={() => client.signOut()} />
      </PageScroll>
    </TabPage>
  );
}

export const accountPages: Pages = {
  SignIn: { component: SignIn, title: 'Sign in', path: '*', access: 'signedOut' },
  Profile: { component: Profile, title: 'Profile', path: 'profile', access: 'staff' },
};
