import type { RootScreenProps } from '@/app/navigation/routes';
import { TextPage } from '@/components/TextPage';
import { disclaimerText } from '@/constants/text/disclaimer';

export function DisclaimerScreen({ navigation }: RootScreenProps<'Disclaimer'>) {
  return <TextPage {...disclaimerText} onBack={navigation.goBack} />;
}
