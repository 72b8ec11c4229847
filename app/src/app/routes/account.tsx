import type { PasswordChange } from '@porchlight/domain';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { toast } from '../../components/common';
import { useDevices } from '../../hooks/account/useDevices';
import { usePasswordReset, useTypedEmail } from '../../hooks/account/usePasswordReset';
import { ChosenServerContext } from '../../hooks/account/useServerAddress';
import { useAttentionCount } from '../../hooks/attention/useAttentionCount';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import {
  useClient,
  useOfflineReason,
  useQueue,
  useServices,
  useSession,
  useSessionState,
} from '../../hooks/useClient';
import { CodeStepScreen } from '../../screens/auth/CodeStepScreen';
import { EmailStepScreen } from '../../screens/auth/EmailStepScreen';
import { PasswordStepScreen } from '../../screens/auth/PasswordStepScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { ChangePasswordScreen } from '../../screens/private/profile/ChangePasswordScreen';
import { DevicesScreen } from '../../screens/private/profile/DevicesScreen';
import { ProfileScreen } from '../../screens/private/profile/ProfileScreen';
import { TeamScreen } from '../../screens/private/team/TeamScreen';
import type { PageProps, Pages } from '../pages';

function SignIn({ navigation }: PageProps<'SignIn'>) {
  const client = useClient();
  const session = useSessionState();
  const toReset = (params?: { invited: 'yes' }) => (email: string) => {
    useTypedEmail.setState(email);
    navigation.navigate('ResetPassword', params);
  };
  return (
    <SignInScreen
      reason={session.phase === 'signedOut' ? session.reason : undefined}
      server={use(ChosenServerContext)}
      onSignIn={(credentials) => client.signIn(credentials)}
      onForgot={toReset()}
      onInvited={toReset({ invited: 'yes' })}
    />
  );
}

function ResetPassword({ navigation, route }: PageProps<'ResetPassword'>) {
  const invited = route.params?.invited === 'yes';
  const reset = usePasswordReset(invited);
  const shared = { invited, email: reset.email, onBack: reset.stepBack };
  switch (reset.step) {
    case 'email':
      return (
        <EmailStepScreen {...shared} onSubmit={reset.submitEmail} onBack={navigation.goBack} />
      );
    case 'code':
      return <CodeStepScreen {...shared} onSubmit={reset.submitCode} onResend={reset.resend} />;
    case 'password':
      return <PasswordStepScreen {...shared} onSubmit={reset.submitPassword} />;
  }
}

function Profile({ navigation }: PageProps<'Profile'>) {
  const client = useClient();
  const { user, district } = useSession();
  return (
    <ProfileScreen
      user={user}
      district={district}
      queue={useQueue((queue) => queue)}
      attentionCount={useAttentionCount()}
      onSync={() => client.syncNow()}
      onOpen={(page) => navigation.navigate(page)}
      onSignOut={() => {
        // A browser keeps its URL through Sign in, and the next person should start at the start.
        navigation.reset({ routes: [{ name: 'Assignments' }] });
        return client.signOut();
      }}
    />
  );
}

function ChangePassword({ navigation }: PageProps<'ChangePassword'>) {
  const { account } = useServices();
  async function save(change: PasswordChange) {
    await account.changePassword(change);
    toast.success('Password changed', 'Your other devices are signed out.');
    navigation.goBack();
  }
  return <ChangePasswordScreen offlineReason={useOfflineReason()} onSave={save} />;
}

function Devices() {
  return <DevicesScreen {...useDevices()} offlineReason={useOfflineReason()} />;
}

function Team({ navigation }: PageProps<'Team'>) {
  const { everyone, error, refetch } = useAdvocates();
  // A tab stays mounted, and counts and sync times move while it is out of sight.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return (
    <TeamScreen
      members={everyone}
      error={error}
      selfId={useSession().user.id}
      offlineReason={useOfflineReason()}
      onRefresh={refetch}
      onOpenWork={(advocateId) =>
        navigation.navigate('Assignments', {
          advocateId,
          status: 'assigned',
          year: 'all',
          type: 'all',
        })
      }
    />
  );
}

export const accountPages: Pages = {
  // It answers to every URL and leaves it as it is, so a link still opens after signing in.
  SignIn: { component: SignIn, title: 'Sign in', path: '', alias: ['*'], access: 'signedOut' },
  ResetPassword: {
    component: ResetPassword,
    title: 'Choose a password',
    path: 'reset',
    access: 'signedOut',
  },
  Profile: { component: Profile, title: 'Profile', path: 'profile', access: 'staff' },
  ChangePassword: {
    component: ChangePassword,
    title: 'Change password',
    path: 'profile/password',
    access: 'staff',
  },
  Devices: {
    component: Devices,
    title: 'Signed-in devices',
    path: 'profile/devices',
    access: 'staff',
  },
  Team: { component: Team, title: 'Team', path: 'team', access: 'coordinator' },
};
