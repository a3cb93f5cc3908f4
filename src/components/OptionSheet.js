import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterByText } from '../utils/search.js';
import { EmptyState } from './EmptyState.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { SearchField } from './SearchField.js';
import { Sheet } from './Sheet.js';

const getOptionText = ({ label, description = '' }) => `${label} ${description}`;

function OptionList({ title, options, value, onSelect, isSearchable }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const visibleOptions = filterByText(options, searchText, getOptionText);
  return (
    <>
      {isSearchable && (
        <SearchField label={t('actions.search')} value={searchText} onChange={setSearchText} />
      )}
      {visibleOptions.length === 0 && (
        <EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />
      )}
      <View role="radiogroup" aria-label={title}>
        {visibleOptions.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              icon={option.icon}
              tone={option.tone}
              leading={option.leading}
              title={option.label}
              subtitle={option.description}
              isDisabled={option.isDisabled}
              onPress={() => onSelect(option.value)}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'accentText' : 'outline'}
                />
              }
            />
          );
        })}
      </View>
    </>
  );
}

/** A sheet of `options` that closes on a choice. */
export function OptionSheet({ isVisible, onClose, title, onChange, footer, ...listProps }) {
  const handleSelect = (value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} footer={footer}>
      <OptionList title={title} onSelect={handleSelect} {...listProps} />
    </Sheet>
  );
}
