import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LIMITS } from '@/domain/allowances';
import { PaywallScreen } from '@/features/unlock/PaywallScreen';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={LIMITS.find((limit) => limit === reason)} />;
}
