import { useTranslation } from 'react-i18next';
import { OptionPicker } from '../../components/OptionPicker.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useAllOwnedPoints } from '../../hooks/usePaymentPoints.js';
import { useWalletOptions } from '../../hooks/useWalletOptions.js';
import { useWallets } from '../../hooks/useWallets.js';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/** Chooses all wallets, one wallet, or one of the user's own payment points. */
export function SourcePicker({ walletId, pointId, onChange }) {
  const { t } = useTranslation('statement');
  const { data: wallets = [] } = useWallets();
  const walletOptions = useWalletOptions(wallets);
  const points = useAllOwnedPoints();
  const options = [
    { value: null, label: t('filters.allWallets'), icon: 'wallet-outline' },
    ...walletOptions,
    ...points.map(({ id, name, address, category }) => ({
      value: id,
      label: name,
      description: address,
      icon: CATEGORY_ICONS[category],
      tone: 'accent',
    })),
  ];

  // What the owner paid at their own point carries its id too, so a point also sets its wallet.
  const handleChange = (id) => {
    const point = points.find((candidate) => candidate.id === id);
    onChange({ walletId: point?.merchantWalletId ?? id, pointId: point?.id ?? null });
  };

  return (
    <OptionPicker
      isSelected
      variant="chip"
      label={t(points.length > 0 ? 'filters.walletOrPoint' : 'filters.wallet')}
      options={options}
      value={pointId ?? walletId}
      onChange={handleChange}
      isSearchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
    />
  );
}
