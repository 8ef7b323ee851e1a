import { TEST_LOGIN } from '../firebase/settings';
import { deviceName } from '../standIns/deviceState';
import { ActionButton, Section } from './controls';

function openSecondDevice(): void {
  window.open(`?device=${deviceName === '2' ? '1' : '2'}`, '_blank', 'noopener');
}

export function SyncSection() {
  return (
    <Section title="Sync">
      <p>
        Test login: <code>{TEST_LOGIN.email}</code>
      </p>
      <p>
        Test password: <code>{TEST_LOGIN.password}</code>
      </p>
      <ActionButton label="Open a second device" action={openSecondDevice} />
    </Section>
  );
}
