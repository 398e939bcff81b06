import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useAppDispatch, useServices } from '../../store/hooks';
import {
  type PurchaseOutcome,
  requestPurchase,
} from '../../store/license/purchase';

const OUTCOME_ICONS = {
  pending: { icon: Clock, tint: 'amber' },
  cancelled: { icon: CircleX, tint: 'gray' },
  not_owned: { icon: SearchX, tint: 'gray' },
  unavailable: { icon: CloudOff, tint: 'red' },
} as const;

/** Buy and Restore purchase, with the store's price and the last outcome. */
export function PurchaseControls(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [price, setPrice] = useState<string>();
  const [runningMethod, setRunningMethod] = useState<'buy' | 'restore'>();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();

  useEffect(() => {
    billing.getPrice().then(setPrice, () => setOutcome('unavailable'));
  }, [billing]);

  // A payment can stay pending for days, and must not look unpaid meanwhile.
  useEffect(() => {
    void dispatch(requestPurchase('restore')).then(status => {
      if (status === 'pending') {
        setOutcome(status);
      }
    });
  }, [dispatch]);

  async function handleRequest(method: 'buy' | 'restore'): Promise<void> {
    setRunningMethod(method);
    setOutcome(await dispatch(requestPurchase(method)));
    setRunningMethod(undefined);
  }

  return (
    <>
      {outcome && outcome !== 'purchased' && (
        <View className="-mx-1 mb-2">
          <Banner
            {...OUTCOME_ICONS[outcome]}
            title={t(`unlock.outcomes.${outcome}.title`)}
            message={t(`unlock.outcomes.${outcome}.message`)}
          />
        </View>
      )}
      <Button
        label={price ? t('unlock.buyFor', { price }) : t('unlock.buy')}
        isBusy={runningMethod === 'buy'}
        isDisabled={runningMethod === 'restore' || outcome === 'pending'}
        onPress={() => handleRequest('buy')}
      />
      <Button
        variant="muted"
        label={t('unlock.restore')}
        isBusy={runningMethod === 'restore'}
        isDisabled={runningMethod === 'buy'}
        onPress={() => handleRequest('restore')}
      />
    </>
  );
}
