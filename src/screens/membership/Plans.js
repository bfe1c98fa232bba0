import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Loading } from '../../components/Loading';
import { Tap } from '../../components/Tap';
import { useLoaded } from '../../components/useLoaded';
import { problemText } from '../../components/useRequest';
import { billingService } from '../../services/billing';
import { colors, spacing } from '../../theme';
import { Note, Section } from '../parent/Section';

function Plan({ productId, price, chosen, onPress }) {
  const { t } = useTranslation('membership');
  const [name, term] = [t(`product.${productId}`), t(`plan.${productId}`)];
  return (
    <Tap
      testID={`plan-${productId}`}
      label={[name, price, term].join('，')}
      selected={chosen}
      color={chosen ? colors.mustard : colors.white}
      onPress={onPress}
      style={[styles.plan, !chosen && styles.flat]}
    >
      <View style={styles.name}>
        <Icon name={chosen ? 'check-circle' : 'circle'} size={18} />
        <Label size={17}>{name}</Label>
      </View>
      <Label center size={26}>
        {price}
      </Label>
      <Label center size={14}>
        {term}
      </Label>
    </Tap>
  );
}

/** Those of `productIds` that the store sells, at its own prices. `result` takes the button's place, where the eye is. */
export function Plans({ productIds, note, result, busy, disabled, onBuy }) {
  const { t } = useTranslation('membership');
  const { value: products, error, failed, retry } = useLoaded(billingService.getProducts);
  const [chosenId, choose] = useState(null);
  if (!products && !failed)
    return (
      <>
        <Loading />
        {result}
      </>
    );

  const plans = products?.filter(({ productId }) => productIds.includes(productId)) ?? [];
  if (plans.length === 0) {
    return (
      <>
        <Section testID="no-store" color={colors.sand}>
          <Label size={16}>{failed ? problemText(error) : t('noProducts')}</Label>
          {error?.code !== 'storeUnavailable' && <Button icon="refresh-cw" title={t('common:retry')} onPress={retry} />}
        </Section>
        {result}
      </>
    );
  }

  const chosen = plans.find(({ productId }) => productId === chosenId) ?? plans[0];
  return (
    <>
      <View style={styles.plans}>
        {plans.map((plan) => (
          <Plan key={plan.productId} {...plan} chosen={plan === chosen} onPress={() => choose(plan.productId)} />
        ))}
      </View>
      {note && <Note>{note}</Note>}
      {result}
      <Button
        testID="buy"
        title={t(`buy.${chosen.productId}`, { price: chosen.price })}
        color={colors.teal}
        busy={busy}
        disabled={disabled}
        onPress={() => onBuy(chosen.productId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: spacing.md },
  plan: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flat: { boxShadow: 'none' },
});
