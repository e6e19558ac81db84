import { useProPrice } from './entitlementQueries';
import { OutcomeCallout } from './OutcomeCallout';
import { PURCHASE_NOTICES } from './upgradeNotices';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { buyPro, restorePro } from '../../entitlement/purchases';
import type { Billing } from '../../services/billing';
import { useLibraryMutation } from '../library/useLibraryMutation';

export function PurchaseActions({ billing }: { billing: Billing }) {
  const price = useProPrice(billing);
  const purchase = useLibraryMutation(
    ({ database }, sendRequest: typeof buyPro) => sendRequest(database, billing),
    { hasInlineError: true },
  );
  const pendingRequest = purchase.isPending ? purchase.variables : null;
  const outcome = purchase.data ?? (price.isError ? 'unreachable' : undefined);

  function reloadPrice() {
    purchase.reset();
    price.refetch();
  }

  return (
    <Column gap={8}>
      <OutcomeCallout
        mutation={{ data: outcome, error: purchase.error }}
        notices={PURCHASE_NOTICES}
      />
      {price.isError ? (
        <Button label="Try again" onPress={reloadPrice} />
      ) : (
        <Button
          label={price.isPending ? 'Getting the price' : `Buy Pro · ${price.data}`}
          isBusy={price.isPending || pendingRequest === buyPro}
          isDisabled={pendingRequest === restorePro}
          onPress={() => purchase.mutate(buyPro)}
        />
      )}
      <Button
        label="Restore purchase"
        variant="text"
        isCompact
        isBusy={pendingRequest === restorePro}
        isDisabled={pendingRequest === buyPro}
        onPress={() => purchase.mutate(restorePro)}
      />
    </Column>
  );
}
