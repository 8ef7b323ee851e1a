import type { RootScreenProps } from '@/app/navigation/routes';
import { TextPage } from '@/components/TextPage';
import { privacyText } from '@/constants/text/privacy';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  return <TextPage {...privacyText} onBack={navigation.goBack} />;
}
