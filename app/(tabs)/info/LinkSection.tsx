import { openURL } from 'expo-linking';

import { useScreenPlatform } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { infoText } from '@/constants/text/info';

import { MenuRow } from './MenuRow';
import { Section } from './Section';

const LINK_ROWS = [
  { name: 'supportUrl', icon: 'lifebuoy' },
  { name: 'privacyPolicyUrl', icon: 'file-lock-outline' },
  { name: 'storeUrl', icon: 'storefront-outline' },
] as const;

function openLink(url: string): void {
  openURL(url).catch(() => showToast(infoText.formatLinkFailed(url)));
}

export function LinkSection() {
  const { links } = useScreenPlatform();
  const rows = LINK_ROWS.flatMap(({ name, icon }) => {
    const url = links[name];
    if (!url) return [];
    return (
      <MenuRow
        key={name}
        role="link"
        icon={icon}
        label={infoText.linkLabels[name]}
        onPress={() => openLink(url)}
      />
    );
  });
  return rows.length > 0 && <Section title={infoText.links}>{rows}</Section>;
}
