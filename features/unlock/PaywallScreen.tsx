import { useQuery } from '@tanstack/react-query';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { FREE_QUESTIONS, type Limit, LIMIT_REASONS } from '@/domain/allowances';
import { UNLOCK_PRODUCT_ID } from '@/domain/entitlement';
import { UnfinishedScenario } from '@/features/scenario/UnfinishedScenario';
import { goBack } from '@/hooks/goBack';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { billing } from '@/services/billing';
import { buyUnlock, restoreUnlock, useUnlocked } from '@/stores/entitlement';

const INCLUDED = [
  { icon: Ambulance, title: 'Unlimited scenarios', detail: 'Free: one a day' },
  { icon: Library, title: 'Any number of protocols', detail: 'Free: one at a time' },
  { icon: ListChecks, title: 'No limit on questions', detail: `Free: ${FREE_QUESTIONS} for each protocol` },
];

const STORE_ACTIONS = { buy: buyUnlock, restore: restoreUnlock };

export function PaywallScreen({ reason }: { reason?: Limit }): ReactElement {
  const unlocked = useUnlocked();
  const products = useQuery({ queryKey: queryKeys.products, queryFn: () => billing.getProducts() });
  const store = useLocalMutation((_db, action: keyof typeof STORE_ACTIONS) => STORE_ACTIONS[action]());
  const pending = store.isPending ? store.variables : null;
  const price = products.data?.find(({ id }) => id === UNLOCK_PRODUCT_ID)?.price;

  const foot = unlocked ? (
    <ActionButton size="foot" label="Continue" onPress={goBack} />
  ) : (
    <>
      <Notice tone="bad" message={(store.error ?? products.error)?.message} />
      <ActionButton
        size="foot"
        label="Buy the unlock"
        busy={pending === 'buy'}
        disabled={pending === 'restore'}
        onPress={() => store.mutate('buy')}
      />
      <ActionButton
        look="plain"
        label="Restore purchase"
        busy={pending === 'restore'}
        disabled={pending === 'buy'}
        onPress={() => store.mutate('restore')}
      />
    </>
  );

  return (
    <ScreenFrame title="Unlock everything" foot={foot}>
      {unlocked ? (
        <Notice tone="good" message="The unlock is active. There are no limits." />
      ) : (
        <Notice message={reason && LIMIT_REASONS[reason]} />
      )}
      {reason === 'scenario' && <UnfinishedScenario />}
      <Panel>
        <AppText kind="title" role="heading" aria-level={2}>
          What the unlock includes
        </AppText>
        {!unlocked && !!price && (
          <AppText kind="strong" ink="brandText">
            {price}
          </AppText>
        )}
        {INCLUDED.map((benefit) => (
          <ListRow key={benefit.title} bare {...benefit} />
        ))}
      </Panel>
    </ScreenFrame>
  );
}
