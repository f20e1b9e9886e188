import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePendingInvite } from '../../../hooks/useInvites';
import { useSignIn } from '../../../hooks/useSession';
import { useDraftShare } from '../../../hooks/useShares';
import { AffiliationDisclaimer } from '../../ui/AffiliationDisclaimer';
import { FeatureCard, type Feature } from '../../ui/FeatureCard';
import { Logo } from '../../ui/Logo';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { hues } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { GoogleButton } from './GoogleButton';

const BENEFITS: Feature[] = [
  {
    icon: 'share-outline',
    hue: hues.sky,
    title: 'Save from any app',
    description: 'Instagram, TikTok, X, the web.',
  },
  {
    icon: 'document-text-outline',
    hue: hues.pink,
    title: 'Videos, written down',
    description: 'Every word and every step.',
  },
  {
    icon: 'sparkles-outline',
    hue: hues.orange,
    title: 'Just ask',
    description: '“What was that lemon pasta?”',
  },
];

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const signIn = useSignIn();

  return (
    <Screen>
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
      >
        <ScrollView contentContainerClassName="grow justify-evenly gap-4 px-6 py-2">
          <View className="items-center gap-1">
            <Logo size={isShortWindow ? 72 : 148} />
            <Text role="heading" variant="display">
              Tuckaway
            </Text>
            <Text variant="reading" tone="secondary" className="text-center">
              Save it now. Find it when you need it.
            </Text>
          </View>
          <FeatureCard features={BENEFITS} />
        </ScrollView>
        <View className="gap-3 px-6 pt-2">
          {signIn.isError ? (
            <Notice tone="danger" title="Sign-in failed, try again" />
          ) : (
            <PendingActionNotice />
          )}
          <GoogleButton isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
          <AffiliationDisclaimer />
        </View>
      </View>
    </Screen>
  );
}

/** Confirms that a share or an invite which arrived while signed out has been kept. */
function PendingActionNotice() {
  const draft = useDraftShare();
  const invite = usePendingInvite();

  if (draft?.urls.length) {
    return <Notice tone="info" icon="link" title="Sign in to save your link" />;
  }
  if (invite.code) return <Notice tone="info" icon="people" title="Sign in to join the folder" />;
  return null;
}
